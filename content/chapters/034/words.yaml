recte:
  adv: rēctē
  de: richtig (Adverb), zu Recht | mit Recht, recht, korrekt, geradeaus
  en: correctly, rightly | right, properly, justly, straight
fortiter:
  adv: fortiter
  de: tapfer (Adverb) | mutig, kräftig, stark, energisch
  en: bravely | courageously, valiantly, strongly, boldly
  formOf: fortis
celeriter:
  adv: celeriter
  de: schnell (Adverb) | rasch, geschwind, eilig, zügig, flink
  en: quickly, swiftly | fast, rapidly, speedily
  formOf: celer
custos:
  noun: cūstōs, cūstōdis m./f.
  de: Wächter, Wächterin | Wache, Aufseher, Bewacher, Hüter, Wärter, Beschützer, Wachposten
  en: guard, guardian | watchman, keeper, sentry, protector
captivus:
  noun: captīvus, captīvī m.
  de: Gefangener, Kriegsgefangener | Gefangene, Kriegsgefangene, gefangen
  en: prisoner, captive | prisoner of war

longe:
  adv: longē
  de: weit (Adverb), bei Weitem | weithin, fern, weit weg, weit entfernt, weitaus
  en: far, by far | far off, far away, a long way, a long way off
  formOf: longus
facile:
  adv: facile
  de: leicht (Adverb), mühelos | ohne Mühe, einfach, mit Leichtigkeit
  en: easily | with ease, readily, without difficulty, effortlessly
obses:
  noun: obses, obsidis m./f.
  de: Geisel | Bürge
  en: hostage
foedus:
  noun: foedus, foederis n.
  de: Vertrag, Bündnis | Bund, Abkommen, Pakt
  en: treaty, alliance | agreement, pact, league
remittere:
  verb: remittere, remittō, remīsī, remissum
  de: zurückschicken, nachlassen, erlassen | zurücksenden, lockern, loslassen, vermindern
  en: send back, relax, let off | return, slacken, loosen, release, remit, forgive

graviter:
  adv: graviter
  de: schwer (Adverb), heftig | ernst, ernsthaft, ernstlich, hart, nachdrücklich
  en: seriously, heavily, severely | gravely, badly, deeply
  formOf: gravis
crudelis:
  adj: crūdēlis, crūdēle
  de: grausam | brutal, unbarmherzig, herzlos, gefühllos
  en: cruel | brutal, merciless, heartless, pitiless
turpis:
  adj: turpis, turpe
  de: schändlich, hässlich | schimpflich, schmählich, unanständig, schmachvoll, unmoralisch
  en: shameful, disgraceful, ugly | base, dishonourable, dishonorable, foul
punire:
  verb: pūnīre, pūniō, pūnīvī, pūnītum
  de: bestrafen | strafen
  en: punish | penalise, penalize
culpa:
  noun: culpa, culpae f.
  de: Schuld | Verschulden, Fehler, Vergehen
  en: fault, blame, guilt

vehementer:
  adv: vehementer
  de: heftig (Adverb), sehr | stark, energisch, nachdrücklich, gewaltig, leidenschaftlich
  en: violently, strongly, very much | vehemently, greatly, forcefully, vigorously, fiercely, loudly, very
tristis:
  adj: trīstis, trīste; noAdverb
  de: traurig, finster | betrübt, unfreundlich, düster, bekümmert, niedergeschlagen
  en: sad, gloomy | unhappy, sorrowful, grim, miserable
libertas:
  noun: lībertās, lībertātis f.; singularOnly
  de: Freiheit | Unabhängigkeit
  en: freedom, liberty | independence
odium:
  noun: odium, odiī n.
  de: Hass | Abneigung, Widerwille, Feindschaft
  en: hatred | hate, dislike, loathing
impedire:
  verb: impedīre, impediō, impedīvī, impedītum
  de: behindern, hindern, verhindern | aufhalten, abhalten, hemmen, versperren
  en: hinder, prevent | impede, obstruct, hamper, delay, block, stop, hold up

diligenter:
  adv: dīligenter
  de: sorgfältig (Adverb), gewissenhaft | genau, gründlich, aufmerksam, fleißig, sorgsam
  en: carefully, diligently | attentively, conscientiously, thoroughly, with care
agmen:
  noun: agmen, agminis n.
  de: Heereszug, Zug, Schar | Kolonne, Marschkolonne, Heer, Trupp
  en: column (of soldiers), army on the march, procession | army, line, marching column, troop, band
praeesse:
  verb: praeesse, praesum, praefuī + dat; noImperative
  de: an der Spitze stehen, leiten, befehligen | vorstehen, anführen, führen, kommandieren, verwalten
  en: be in charge (of), be in command (of) | command, lead, be at the head (of), preside (over), govern
demonstrare:
  verb: dēmōnstrāre, dēmōnstrō, dēmōnstrāvī, dēmōnstrātum; thirdPersonPassive
  de: zeigen, darlegen, beweisen | hinweisen (auf), nachweisen, erklären, aufzeigen, demonstrieren
  en: show, point out, prove | demonstrate, explain, indicate, describe
vetus:
  adj: vetus, veteris
  de: alt | ehemalig, früher, langjährig
  en: old | ancient, former, long-standing, aged

honor:
  noun: honor/honōs, honōris m.
  de: Ehre, Ehrenamt | Ehrung, Amt, Ansehen, Auszeichnung
  en: honour, public office | honor, office, esteem, respect, distinction
beneficium:
  noun: beneficium, beneficiī n.
  de: Wohltat, Gefallen | Gefälligkeit, gute Tat, Gunst, Dienst
  en: kindness, favour | favor, good deed, benefit, service, act of kindness, good turn
decernere:
  verb: dēcernere, dēcernō, dēcrēvī, dēcrētum; thirdPersonPassive
  de: beschließen, entscheiden, zuerkennen | bestimmen, festsetzen, anordnen, sich entschließen
  en: decide, decree | resolve, determine, settle, vote, award
censere:
  verb: cēnsēre, cēnseō, cēnsuī, cēnsum; thirdPersonPassive
  de: meinen, schätzen, beschließen | der Ansicht sein, der Meinung sein, glauben, denken, einschätzen, beantragen, stimmen (für)
  en: think, assess, vote (for) | be of the opinion, believe, consider, judge, estimate, propose, recommend, decree
dives:
  adj: dīves, dīvitis/dītis
  de: reich | wohlhabend, vermögend
  en: rich, wealthy | well-off, affluent
