vas:
  noun: vās, vāsis n.
  de: Gefäß, (Plural vāsa) Geschirr | Vase, Behälter, Krug, Topf, Gerät
  en: vessel, jar, (plural vāsa) dishes | pot, container, vase, dish, utensil, equipment
operire:
  verb: operīre, operiō, operuī, opertum
  de: zudecken, bedecken, verschließen | verhüllen, verdecken, abdecken, schließen, zumachen, verbergen
  en: cover, shut | close, cover up, cover over, hide, conceal
inspicere:
  verb: īnspicere, īnspiciō, īnspexī, īnspectum
  de: hineinschauen, besichtigen, untersuchen | hineinsehen, hineinblicken, ansehen, anschauen, betrachten, prüfen, mustern, einsehen
  en: look into, inspect, examine | look at, look in, look inside, investigate
curiosus:
  adj: cūriōsus, cūriōsa, cūriōsum
  de: neugierig, sorgfältig | wissbegierig, aufmerksam, interessiert, vorwitzig
  en: curious, careful | inquisitive, nosy, nosey, prying, attentive, diligent
inesse:
  verb: inesse, īnsum, īnfuī
  de: darin sein, enthalten sein | drin sein, drinnen sein, sein in, innewohnen, darin liegen, stecken (in), sich befinden (in)
  en: be in, be inside | be contained (in), be present (in), be within, be on, belong to

malum-evil:
  noun: malum, malī n.
  de: Übel, Unglück, Leid | Unheil, (das) Böse, Böses, Leiden, Schaden, (das) Schlechte
  en: evil, misfortune, trouble | harm, disaster, ill, bad thing, suffering, calamity
morbus:
  noun: morbus, morbī m.
  de: Krankheit | Erkrankung, Leiden
  en: illness, disease | sickness, ailment
emittere:
  verb: ēmittere, ēmittō, ēmīsī, ēmissum
  de: hinauslassen, hinausschicken, schleudern | herauslassen, freilassen, loslassen, aussenden, ausschicken, herausschicken, entlassen, wegschicken, werfen
  en: let out, send out, hurl | release, let go, set free, send forth, throw, emit, let loose
vae:
  interj: vae
  de: wehe! | weh, o weh, oh weh, ach
  en: woe! | alas, woe to, woe betide
infirmus:
  adj: īnfirmus, īnfirma, īnfirmum
  de: schwach, krank | kraftlos, gebrechlich, kränklich, schwächlich
  en: weak, feeble | ill, sick, infirm, frail, sickly, unwell
  overrides: {adv superl: ""}

pestis:
  noun: pestis, pestis f.
  de: Seuche, Unheil | Pest, Verderben, Untergang, Plage, Epidemie
  en: plague, ruin | pestilence, disease, epidemic, destruction, curse, pest, bane
spargere:
  verb: spargere, spargō, sparsī, sparsum
  de: streuen, verbreiten, bespritzen | ausstreuen, verstreuen, zerstreuen, bestreuen, spritzen, sprengen, besprengen, verteilen
  en: scatter, spread, sprinkle | strew, spatter, splash, disperse, shower
miseria:
  noun: miseria, miseriae f.
  de: Elend, Not, Unglück | Leid, Jammer, Kummer
  en: misery, distress | wretchedness, unhappiness, suffering, misfortune, trouble, hardship
eheu:
  interj: ēheu
  de: ach!, o weh! | oh weh, oje, o je, oh je, wehe, oh nein
  en: oh dear!, alas! | oh no, ah, oh
  pronunciation: "ē'.heu"
remanere:
  verb: remanēre, remaneō, remānsī, remānsūrus; intransitive noPassive
  de: zurückbleiben, bleiben | übrig bleiben, übrigbleiben, verbleiben, dableiben, fortdauern
  en: stay behind, remain | stay, remain behind, be left, be left behind, last

admonere:
  verb: admonēre, admoneō, admonuī, admonitum
  de: ermahnen, erinnern, warnen | mahnen, erinnern an, auffordern
  en: warn, remind, advise | admonish, urge, caution, prompt
pulchritudo:
  noun: pulchritūdō, pulchritūdinis f.; singularOnly
  de: Schönheit
  en: beauty | loveliness, handsomeness, good looks, attractiveness
insignis:
  adj: īnsignis, īnsigne
  de: auffallend, ausgezeichnet | hervorragend, auffällig, bemerkenswert, außergewöhnlich, herausragend, hervorstechend, kenntlich, berühmt
  en: remarkable, distinguished | outstanding, conspicuous, striking, notable, noted, famous, eminent
maiestas:
  noun: maiestās, maiestātis f.; singularOnly
  de: Hoheit, Würde, Größe | Erhabenheit, Majestät, Ansehen
  en: majesty, dignity, greatness | grandeur, sovereignty, authority
impune:
  adv: impūne
  de: ungestraft, straflos | ohne Strafe, straffrei, unbestraft, gefahrlos
  en: without punishment, with impunity | unpunished, without being punished, safely, scot-free

effundere:
  verb: effundere, effundō, effūdī, effūsum; thirdPersonPassive
  de: ausgießen, vergießen, verschwenden | ausschütten, verschütten, vergeuden, ausleeren, weggießen
  en: pour out, spill, squander | pour away, pour forth, pour, shed, waste
piscis:
  noun: piscis, piscis m.
  de: Fisch
  en: fish
lignum:
  noun: lignum, lignī n.
  de: Holz, (Plural) Brennholz | Holzstück, Stück Holz, Holzscheit, Scheit, Feuerholz
  en: wood, (plural) firewood | timber, log, piece of wood
libens:
  adj: libēns, libentis; noComparison
  de: gern, bereitwillig | gerne, willig, freudig, mit Freude, mit Vergnügen
  en: glad, willing | gladly, willingly, with pleasure, pleased, cheerful
sexaginta:
  num: sexāgintā
  de: sechzig | 60
  en: sixty | 60

decedere:
  verb: dēcēdere, dēcēdō, dēcessī, dēcessum; intransitive
  de: weggehen, abweichen, sterben | fortgehen, sich entfernen, weichen, abziehen, abkommen, scheiden, verlassen
  en: go away, leave, die | depart, withdraw, retire, give way, stray, pass away
confugere:
  verb: cōnfugere, cōnfugiō, cōnfūgī; intransitive
  de: sich flüchten, Zuflucht suchen | flüchten, fliehen, Zuflucht nehmen, seine Zuflucht nehmen, Schutz suchen
  en: flee (for safety), take refuge | flee for refuge, flee to, seek refuge, take shelter, have recourse (to), resort to
luctus:
  noun: lūctus, lūctūs m.
  de: Trauer | Kummer, Klage, Jammer, Traurigkeit, Schmerz
  en: grief, mourning | sorrow, lamentation, sadness
proprius:
  adj: proprius, propria, proprium
  de: eigen, eigentümlich | eigener, persönlich, charakteristisch, typisch, besonders
  en: (one's) own, characteristic | personal, particular, special, peculiar, proper, individual, typical
status:
  noun: status, statūs m.
  de: Zustand, Lage, Stellung | Stand, Verfassung, Situation, Haltung, Status
  en: state, condition, position | situation, status, standing, posture, rank
