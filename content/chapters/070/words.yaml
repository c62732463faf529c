adeo:
  adv: adeō
  de: so sehr, so weit | so, dermaßen, derart, in dem Maße, sogar
  en: so much, to such an extent | so, so greatly, so far, to such a degree, so very, even
superbia:
  noun: superbia, superbiae f.; singularOnly
  de: Hochmut, Stolz | Überheblichkeit, Übermut, Arroganz
  en: pride, haughtiness | arrogance, conceit
irridere:
  verb: irrīdēre/inrīdēre, irrīdeō/inrīdeō, irrīsī/inrīsī, irrīsum/inrīsum
  de: auslachen, verspotten | verlachen, verhöhnen, spotten, sich lustig machen (über), lachen über
  en: laugh at, mock | ridicule, make fun of, jeer at, deride, scoff at
totiens:
  adv: totiēns/totiēs
  de: so oft | so viele Male, so häufig, ebenso oft
  en: so often, so many times | as often, that often, so frequently
offendere:
  verb: offendere, offendō, offendī, offēnsum
  de: beleidigen, anstoßen, antreffen | kränken, verletzen, stoßen (auf), Anstoß erregen, verärgern, treffen, anschlagen
  en: offend, knock against, come upon | displease, annoy, upset, insult, strike (against), hit, bump into, stumble, meet, find

evenire:
  verb: ēvenīre, ēveniō, ēvēnī, ēventum; intransitive thirdPersonOnly noPassive
  de: geschehen, sich ereignen, (gut oder schlecht) ausgehen | passieren, vorkommen, eintreten, eintreffen, herauskommen, ablaufen
  en: happen, turn out | occur, come about, result, take place, come to pass, come out
eiusmodi:
  adv: eiusmodī/eius modī
  de: derartig, solch | von dieser Art, dieser Art, von der Art, solcher, so beschaffen, derart, so ein, solcherart
  en: of this kind, such | of that kind, of such a kind, of this sort, of that sort, of such a sort, like that
anteponere:
  verb: antepōnere, antepōnō, anteposuī, antepositum
  de: vorziehen, voranstellen | bevorzugen, den Vorzug geben, vorsetzen, stellen über, höher schätzen
  en: prefer, put before | place before, set before, put first, put above, value more, rank above
arrogantia:
  noun: arrogantia/adrogantia, arrogantiae/adrogantiae f.; singularOnly
  de: Überheblichkeit, Anmaßung | Arroganz, Hochmut, Dünkel, Stolz
  en: arrogance, presumption | conceit, haughtiness, pride, insolence
quattuordecim:
  num: quattuordecim
  de: vierzehn | 14
  en: fourteen | 14

natus:
  noun: nātus, nātī m.
  de: Sohn, (Plural) Kinder | Kind
  en: son, (plural) children | child, offspring
nata:
  noun: nāta, nātae f.
  de: Tochter
  en: daughter
totidem:
  pron: totidem
  de: ebenso viele | genauso viele, gleich viele, ebensoviele, ebenso viel, genau so viele
  en: just as many, the same number of | as many, the same number, just so many, equally many
arcus:
  noun: arcus, arcūs m.
  de: Bogen | Regenbogen, Triumphbogen, Torbogen, Wölbung
  en: bow, arch | rainbow, arc, curve
concurrere:
  verb: concurrere, concurrō, concurrī/concucurrī, concursum; intransitive
  de: zusammenlaufen, zusammenstoßen | herbeieilen, zusammenströmen, herbeilaufen, aufeinandertreffen, aneinandergeraten, zusammentreffen
  en: run together, clash | rush together, flock together, come running, gather, assemble, charge, collide, meet

lugere:
  verb: lūgēre, lūgeō, lūxī, lūctum; thirdPersonPassive
  de: betrauern, trauern (um) | beklagen, beweinen, klagen
  en: mourn, grieve (for) | mourn for, lament, be in mourning, bewail
funus:
  noun: fūnus, fūneris n.
  de: Begräbnis, Tod, Untergang | Bestattung, Beerdigung, Leichenzug, Leichenfeier, Leiche, Beisetzung
  en: funeral, death | burial, funeral procession, funeral rites, corpse, ruin
fletus:
  noun: flētus, flētūs m.
  de: Weinen, Tränen | Wehklagen, Jammern, Klage, Schluchzen
  en: weeping, tears | crying, wailing, lamentation, sobbing
marmor:
  noun: marmor, marmoris n.
  de: Marmor | Marmorstein, Marmorblock
  en: marble | block of marble
usque:
  adv: usque
  de: bis (zu), ununterbrochen | in einem fort, immerfort, fortwährend, ständig, bis hin (zu), durchgehend
  en: all the way, right up (to), continuously | up to, as far as, until, right until, constantly, continually, all the time

contingere:
  verb: contingere, contingō, contigī, contāctum; thirdPersonPassive
  de: gelingen, zuteilwerden, berühren | glücken, zuteil werden, erreichen, anrühren, zustoßen, geschehen, angrenzen
  en: be granted (to), happen, touch | befall, happen to, fall to, fall to one's lot, reach, border on, come about
maerere:
  verb: maerēre, maereō; noPassive
  de: traurig sein, trauern, betrauern | betrübt sein, sich grämen, beklagen, trauern um
  en: be sad, grieve, mourn | lament, sorrow, grieve for, mourn for, be sorrowful
maeror:
  noun: maeror, maerōris m.; singularOnly
  de: Kummer, Trauer | Gram, Traurigkeit, Betrübnis, Wehmut, Schmerz
  en: sorrow, grief | sadness, mourning
levare:
  verb: levāre, levō, levāvī, levātum
  de: erleichtern, lindern, heben | hochheben, aufheben, anheben, erheben, aufrichten, mildern, mindern, befreien, entlasten
  en: lighten, relieve, lift | raise, lift up, ease, alleviate, lessen, free
serus:
  adj: sērus, sēra, sērum
  de: spät, zu spät | verspätet
  en: late, too late | belated, tardy

reicere:
  verb: reicere, reiciō, reiēcī, reiectum
  de: zurückwerfen, zurückweisen | abweisen, ablehnen, zurücktreiben, zurückschlagen, zurückstoßen, verwerfen, zurückdrängen
  en: throw back, reject | drive back, repel, refuse, repulse, push back, hurl back
commodus:
  adj: commodus, commoda, commodum
  de: bequem, passend, günstig | angemessen, angenehm, geeignet, zweckmäßig, vorteilhaft, gelegen
  en: comfortable, suitable, convenient | favourable, favorable, fitting, appropriate, advantageous, pleasant, agreeable
liberalis:
  adj: līberālis, līberāle
  de: großzügig, edel | freigebig, freigiebig, vornehm, gütig, anständig, eines Freien würdig
  en: generous, noble | liberal, kind, honourable, honorable, gentlemanly, courteous, worthy of a free man
ostium:
  noun: ōstium, ōstiī n.
  de: Tür, Eingang, Mündung | Haustür, Türe, Zugang, Flussmündung
  en: door, entrance, mouth (of a river) | doorway, front door, river mouth, estuary, opening
consularis:
  adj: cōnsulāris, cōnsulāre; noComparison
  de: konsularisch, (als Substantiv) ehemaliger Konsul | des Konsuls, eines Konsuls, Konsular, gewesener Konsul
  en: consular, (as a noun) former consul | of a consul, of the consul, ex-consul, of consular rank
