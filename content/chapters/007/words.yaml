cena:
  noun: cēna, cēnae f.
  de: Abendessen, Mahlzeit | Essen, Mahl, Gastmahl
  en: dinner, meal | supper
parare:
  verb: parāre, parō, parāvī, parātum; thirdPersonPassive
  de: vorbereiten, zubereiten, erwerben | bereiten, vorhaben, beschaffen
  en: prepare, obtain | get ready, make ready, provide, get
domina:
  noun: domina, dominae f.
  de: Herrin, Hausherrin | Dame, Gebieterin
  en: mistress, lady of the house | lady
familia:
  noun: familia, familiae f.
  de: Familie, Hausgemeinschaft | Haushalt
  en: family, household
mensa:
  noun: mēnsa, mēnsae f.
  de: Tisch | Tafel, Esstisch
  en: table
coquus:
  noun: coquus, coquī m.
  de: Koch
  en: cook | chef
poculum:
  noun: pōculum, pōculī n.
  de: Becher | Trinkbecher, Pokal, Kelch
  en: cup | goblet, drinking cup, beaker
delectare:
  verb: dēlectāre, dēlectō, dēlectāvī, dēlectātum
  de: erfreuen, unterhalten | Freude machen, Spaß machen
  en: delight, please | amuse, entertain
quoque:
  adv: quoque
  de: auch | ebenfalls
  en: also, too | as well
tandem:
  adv: tandem
  de: endlich, schließlich | zuletzt
  en: at last, finally | in the end, eventually, at length
hortus:
  noun: hortus, hortī m.
  de: Garten
  en: garden
silva:
  noun: silva, silvae f.
  de: Wald
  en: wood, forest | woods, woodland
oculus:
  noun: oculus, oculī m.
  de: Auge
  en: eye
ante:
  prep: ante + acc
  de: vor | vorher
  en: before, in front of | earlier
post:
  prep: post + acc
  de: nach, hinter | später, danach
  en: after, behind | later, afterwards
causa:
  noun: causa, causae f.
  de: Grund, Sache, Prozess, (Ablativ nach Genitiv) wegen | Ursache, um ... willen, Anlass, Fall, Rechtsfall
  en: reason, cause, (legal) case, (ablative after a genitive) for the sake of | because of, motive, lawsuit
turbare:
  verb: turbāre, turbō, turbāvī, turbātum
  de: aufwühlen, stören, verwirren | durcheinanderbringen, trüben, beunruhigen
  en: stir up, disturb, confuse | trouble, upset, throw into confusion, muddy
necare:
  verb: necāre, necō, necāvī, necātum
  de: töten | umbringen, ermorden
  en: kill | murder, slay, put to death
ira:
  noun: īra, īrae f.
  de: Zorn, Wut | Ärger
  en: anger | rage, wrath, fury
tamen:
  adv: tamen
  de: dennoch, trotzdem | doch, jedoch
  en: nevertheless, however | yet, still, nonetheless, all the same
