puella:
  noun: puella, puellae f.
  de: Mädchen
  en: girl
servus:
  noun: servus, servī m.
  de: Sklave | Diener, Knecht
  en: slave | servant, male slave, enslaved man
esse:
  verb: esse, sum, fuī, futūrus
  de: sein | sich befinden, existieren
  en: be | exist
clamare:
  verb: clāmāre, clāmō, clāmāvī, clāmātum; intransitive
  de: rufen, schreien | laut rufen, ausrufen
  en: shout, cry out | call out, yell, scream, cry, call, exclaim
et:
  conj: et
  de: und, auch
  en: and, also | too, even
amicus:
  noun: amīcus, amīcī m.
  de: Freund | Kamerad
  en: friend | male friend
amica:
  noun: amīca, amīcae f.
  de: Freundin | Kameradin
  en: (female) friend | girlfriend
ridere:
  verb: rīdēre, rīdeō, rīsī, rīsum
  de: lachen, auslachen | lächeln, lachen über, verlachen
  en: laugh, laugh at | smile
ambulare:
  verb: ambulāre, ambulō, ambulāvī, ambulātum; intransitive
  de: spazieren gehen | spazieren, spazierengehen, gehen, umhergehen, wandern
  en: walk | stroll, go for a walk, take a walk
non:
  adv: nōn
  de: nicht
  en: not
dominus:
  noun: dominus, dominī m.
  de: Herr, Hausherr | Besitzer, Eigentümer, Gebieter
  en: master, owner | lord
nauta:
  noun: nauta, nautae m.
  de: Seemann, Matrose | Schiffer, Seefahrer
  en: sailor | seaman, mariner
laborare:
  verb: labōrāre, labōrō, labōrāvī, labōrātum; intransitive
  de: arbeiten, sich anstrengen, leiden | sich bemühen, sich abmühen, in Not sein
  en: work, toil, suffer | labour, labor, work hard, struggle
sedere:
  verb: sedēre, sedeō, sēdī, sessum; intransitive
  de: sitzen | dasitzen
  en: sit | be seated
sed:
  conj: sed
  de: aber, sondern | doch, jedoch
  en: but | however, yet
catulus:
  noun: catulus, catulī m.
  de: Welpe, junger Hund | Hündchen, kleiner Hund, Junges, Hund
  en: puppy | pup, young dog, cub, dog, whelp
latrare:
  verb: lātrāre, lātrō, lātrāvī, lātrātum; intransitive
  de: bellen | kläffen
  en: bark | yap
tacere:
  verb: tacēre, taceō, tacuī, tacitum; intransitive
  de: schweigen | still sein, verschweigen
  en: be silent, be quiet | keep quiet, keep silent, say nothing
ecce:
  interj: ecce
  de: schau!, schaut! | sieh, siehe, seht, sieh da, seht da, schau da, da ist
  en: look! | see, behold, here is
hic-here:
  adv: hīc
  de: hier | an dieser Stelle
  en: here | in this place
