salve:
  verb: salvē, salvēte
  de: sei gegrüßt!, hallo! | guten Tag, seid gegrüßt, grüß dich
  en: hello! | greetings, hi, good day, hail
valere:
  verb: valēre, valeō, valuī, valitūrus; intransitive
  de: gesund sein, stark sein, Einfluss haben | gelten, wohlauf sein, kräftig sein, vermögen
  en: be well, be strong, have influence | be healthy, be powerful, be worth
quis:
  pron: quis, quid
  de: wer?
  en: who?
  early: quis
quid:
  pron: quid
  de: was?
  en: what?
  formOf: quis
  forms: {nom sg n: quid, acc sg n: quid}
ubi:
  adv: ubi
  de: wo?
  en: where?
ne-question:
  particle: -ne
  de: Fragepartikel, ob | Frage, Fragezeichen, Fragewort, Fragesignal
  en: question marker, whether | question, question particle, question mark, question word, introduces a question
nonne:
  particle: nōnne
  de: etwa nicht?, denn nicht? | nicht, doch, doch wohl, nicht wahr
  en: surely? | not, isn’t it, is it not
num:
  particle: num
  de: etwa?, ob | doch nicht, doch wohl nicht, denn
  en: surely not?, whether
cur:
  adv: cūr
  de: warum? | weshalb, wieso, weswegen
  en: why? | what for
ita:
  adv: ita
  de: so, ja | auf diese Weise
  en: so, in this way, yes | thus, like this
taberna:
  noun: taberna, tabernae f.
  de: Laden, Gasthaus | Wirtshaus, Kneipe, Geschäft, Taverne, Werkstatt, Schenke
  en: shop, inn | tavern, store, pub, stall
vinum:
  noun: vīnum, vīnī n.
  de: Wein
  en: wine
pecunia:
  noun: pecūnia, pecūniae f.
  de: Geld, Vermögen
  en: money | wealth, sum of money
dare:
  verb: dare, dō, dedī, datum
  de: geben | schenken, gewähren
  en: give | grant, offer
ancilla:
  noun: ancilla, ancillae f.
  de: Sklavin, Magd | Dienerin
  en: slave woman, maid | slave girl, slave-girl, female slave, maidservant, slave, enslaved woman
cibus:
  noun: cibus, cibī m.
  de: Speise, Essen, Futter | Nahrung
  en: food | meal, dish, fodder
monere:
  verb: monēre, moneō, monuī, monitum
  de: ermahnen, warnen, erinnern | mahnen, auffordern
  en: warn, advise, remind | admonish
cogitare:
  verb: cōgitāre, cōgitō, cōgitāvī, cōgitātum; thirdPersonPassive
  de: denken, nachdenken, beabsichtigen | überlegen, bedenken
  en: think, consider, plan | ponder, reflect, intend
nihil:
  pron: nihil
  de: nichts
  en: nothing
statim:
  adv: statim
  de: sofort | sogleich, auf der Stelle, gleich
  en: at once, immediately | straight away, right away, instantly
