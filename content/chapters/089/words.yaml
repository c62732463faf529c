forsitan:
  adv: forsitan
  de: vielleicht | möglicherweise, womöglich, eventuell, wohl
  en: perhaps, maybe | possibly, perchance, it may be that
haesitare:
  verb: haesitāre, haesitō, haesitāvī, haesitātum; intransitive
  de: unschlüssig sein, stocken, stecken bleiben | zögern, zaudern, schwanken, unsicher sein, unentschlossen sein, steckenbleiben, festhängen, festsitzen, stottern
  en: hesitate, be stuck | be undecided, be uncertain, waver, falter, be at a loss, stick fast, get stuck, stammer
dubitatio:
  noun: dubitātiō, dubitātiōnis f.
  de: Zweifel, Zögern | Bedenken, Ungewissheit, Unsicherheit, Unschlüssigkeit, Schwanken, Zaudern
  en: doubt, hesitation | uncertainty, wavering, indecision, hesitancy
anxius:
  adj: ānxius, ānxia, ānxium
  de: ängstlich, besorgt | unruhig, beunruhigt, angstvoll, bang, bange, verängstigt, bekümmert
  en: anxious, worried | uneasy, troubled, fearful, nervous, concerned, distressed
somnium:
  noun: somnium, somniī n.
  de: Traum | Traumbild, Träumerei, Traumgesicht
  en: dream | vision, daydream, fantasy, fancy

heu:
  interj: heu
  de: ach!, wehe! | o weh, oh weh, weh, oje, o je, oh je, oh
  en: alas!, oh! | ah, oh dear, oh no, woe
  pronunciation: "heu"
perfidus:
  adj: perfidus, perfida, perfidum; noComparison
  de: treulos, wortbrüchig | untreu, verräterisch, unredlich, hinterhältig, heimtückisch, falsch, perfide
  en: faithless, treacherous | disloyal, unfaithful, false, perfidious, dishonest, deceitful
plorare:
  verb: plōrāre, plōrō, plōrāvī, plōrātum; noPassive
  de: (laut) weinen, jammern, beklagen | heulen, klagen, wehklagen, beweinen, bejammern, schreien
  en: wail, weep (for), lament | cry, cry aloud, weep aloud, sob, howl, bewail, mourn
solitudo:
  noun: sōlitūdō, sōlitūdinis f.
  de: Einsamkeit, Einöde | Verlassenheit, Alleinsein, Abgeschiedenheit, Öde, Wüste, Wildnis, einsame Gegend
  en: solitude, loneliness, wilderness | isolation, being alone, lonely place, desert, wasteland
nusquam:
  adv: nusquam
  de: nirgends, nirgendwo | nirgendwohin, an keinem Ort, an keiner Stelle
  en: nowhere | in no place, not anywhere, to no place, on no occasion

gemere:
  verb: gemere, gemō, gemuī, gemitum; noPassive
  de: seufzen, stöhnen, beklagen | ächzen, aufstöhnen, aufseufzen, klagen, jammern, beseufzen, betrauern
  en: groan, sigh, lament | moan, bemoan, grieve, mourn, creak
querela:
  noun: querēla, querēlae f.
  de: Klage, Beschwerde | Wehklage, Gejammer, Jammern, Klagen
  en: complaint, lament | grievance, lamentation, protest, complaining
nequiquam:
  adv: nēquīquam/nēquicquam/nēquidquam
  de: vergeblich, umsonst | vergebens, erfolglos, ohne Erfolg, nutzlos, zwecklos
  en: in vain, to no purpose | vainly, to no avail, fruitlessly, without success, unsuccessfully, for nothing
pontus:
  noun: pontus, pontī m.; singularOnly
  de: Meer (dichterisch) | See, hohe See, offenes Meer, Flut
  en: sea (in poetry) | open sea, deep, ocean, high sea
ingratus:
  adj: ingrātus, ingrāta, ingrātum
  de: undankbar, unangenehm | unwillkommen, unerfreulich, unbeliebt, unerwünscht
  en: ungrateful, unwelcome | unpleasant, thankless, unthankful, disagreeable, displeasing
  overrides: {adv comp: "", adv superl: ""}

tristitia:
  noun: trīstitia, trīstitiae f.; singularOnly
  de: Traurigkeit, Trauer | Betrübnis, Kummer, Trübsal, Schwermut, Unfreundlichkeit, Strenge, Ernst
  en: sadness, gloom | sorrow, unhappiness, grief, melancholy, sternness, severity
depellere:
  verb: dēpellere, dēpellō, dēpulī, dēpulsum
  de: vertreiben, abwehren | wegtreiben, forttreiben, verjagen, verdrängen, hinabtreiben, hinabstoßen, abbringen, abwenden, verscheuchen
  en: drive away, ward off | drive off, drive out, drive down, dispel, expel, repel, remove, avert, dislodge, chase away
vanus:
  adj: vānus, vāna, vānum; noAdverb
  de: leer, nichtig, vergeblich | eitel, inhaltslos, grundlos, unbegründet, erfolglos, nutzlos, hohl, trügerisch, lügnerisch
  en: empty, vain, groundless | idle, futile, useless, hollow, false, pointless, meaningless, unfounded
crinis:
  noun: crīnis, crīnis m.
  de: Haar | Haare, Haupthaar, Kopfhaar, Locke, Haarsträhne
  en: hair | lock of hair, lock, locks, tress, tresses
vestire:
  verb: vestīre, vestiō, vestīvī, vestītum
  de: bekleiden, kleiden | anziehen, ankleiden, einkleiden, bedecken, schmücken
  en: clothe, dress | cover, attire, adorn

deprehendere:
  verb: dēprehendere, dēprehendō, dēprehendī, dēprehēnsum
  de: ertappen, ergreifen, entdecken | erwischen, überraschen, fassen, fangen, abfangen, aufgreifen, antreffen, erkennen
  en: catch (in the act), seize, discover | detect, surprise, catch out, find out, find, intercept, arrest, overtake
maleficium:
  noun: maleficium, maleficiī n.
  de: Übeltat, Verbrechen | Untat, Missetat, böse Tat, Vergehen, Frevel, Schaden, Feindseligkeit
  en: misdeed, crime | wrongdoing, evil deed, wicked deed, offence, offense, mischief, harm, wrong, injury
vituperare:
  verb: vituperāre, vituperō, vituperāvī, vituperātum
  de: tadeln, kritisieren | schelten, rügen, schimpfen, ausschimpfen, bemängeln, zurechtweisen
  en: blame, criticise | criticize, find fault with, scold, tell off, censure, rebuke, reproach, curse
iniquitas:
  noun: inīquitās, inīquitātis f.
  de: Ungerechtigkeit, Ungleichheit, Ungunst | Härte, Unbilligkeit, Unebenheit, Schwierigkeit, ungünstige Lage, Unrecht
  en: unfairness, unevenness, disadvantage | injustice, inequality, difficulty, unfavourableness, iniquity, inequity, harshness
sollicitus:
  adj: sollicitus, sollicita, sollicitum
  de: besorgt, unruhig | beunruhigt, bekümmert, aufgeregt, erregt, ängstlich, sorgenvoll, in Sorge
  en: worried, troubled | anxious, concerned, uneasy, restless, agitated, disturbed, alarmed

sublevare:
  verb: sublevāre, sublevō, sublevāvī, sublevātum
  de: aufrichten, unterstützen, erleichtern | aufheben, hochheben, emporheben, aufhelfen, stützen, helfen, lindern, mildern
  en: lift up, support, relieve | raise, raise up, lift, help up, help, assist, lighten, alleviate, ease
moderari:
  verb: moderārī, moderor, moderātus sum + dat/acc
  de: mäßigen (mit Dativ), lenken (mit Akkusativ) | zügeln, beherrschen, in Schranken halten, im Zaum halten, leiten, steuern, regeln, einschränken
  en: restrain (with the dative), guide (with the accusative) | control, moderate, curb, check, temper, direct, govern, manage, regulate, steer
violentia:
  noun: violentia, violentiae f.; singularOnly
  de: Gewalt, Heftigkeit | Gewalttätigkeit, Gewaltsamkeit, Ungestüm, Wildheit, Wucht
  en: violence, ferocity | force, fury, vehemence, fierceness, aggressiveness
plausus:
  noun: plausus, plausūs m.
  de: Beifall, Klatschen | Applaus, Händeklatschen, Beifallklatschen
  en: applause, clapping | approval, clap, acclaim
septingenti:
  num: septingentī, septingentae, septingenta
  de: siebenhundert | 700
  en: seven hundred | 700
