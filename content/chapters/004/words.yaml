ego:
  pron: ego
  de: ich
  en: I
  early: ego
tu:
  pron: tū
  de: du
  en: you (singular) | thou
  early: tū
inquit:
  verb: inquit
  de: sagt (er, sie), sagte (er, sie) | er sagt, sie sagt, er sagte, sie sagte, sagt er, sagt sie, sagte er, sagte sie, sagen
  en: (he, she) says, (he, she) said | he says, she says, he said, she said, say
gaudere:
  verb: gaudēre, gaudeō, gāvīsus sum; intransitive
  de: sich freuen | freuen, froh sein, sich freuen über
  en: be glad, rejoice | be happy, be pleased, enjoy
nunc:
  adv: nunc
  de: jetzt, nun
  en: now | at present
filius:
  noun: fīlius, fīliī m.
  de: Sohn
  en: son
filia:
  noun: fīlia, fīliae f.
  de: Tochter
  en: daughter
rogare:
  verb: rogāre, rogō, rogāvī, rogātum
  de: fragen, bitten | erbitten, bitten um
  en: ask, ask for | request, question, beg
respondere:
  verb: respondēre, respondeō, respondī, respōnsum; intransitive
  de: antworten | erwidern, entgegnen, beantworten
  en: answer, reply | respond
nam:
  conj: nam
  de: denn, nämlich
  en: for | because
debere:
  verb: dēbēre, dēbeō, dēbuī, dēbitum; noImperative thirdPersonPassive
  de: müssen, schulden, verdanken | sollen
  en: must, have to, owe | ought, ought to, should
manere:
  verb: manēre, maneō, mānsī, mānsum; intransitive
  de: bleiben, warten | verweilen
  en: stay, remain | wait
hodie:
  adv: hodiē
  de: heute
  en: today
itaque:
  conj: itaque
  de: deshalb, daher | deswegen, darum, also
  en: and so, therefore | so, that is why, thus, accordingly
neque:
  conj: neque, nec
  de: und nicht, auch nicht, aber nicht | noch, weder
  en: and not, nor | neither, but not
fabula:
  noun: fābula, fābulae f.
  de: Geschichte, Erzählung, Theaterstück | Fabel, Sage, Märchen
  en: story, tale, play | fable, myth
narrare:
  verb: nārrāre, nārrō, nārrāvī, nārrātum; thirdPersonPassive
  de: erzählen | berichten
  en: tell, relate | narrate, recount, report
verbum:
  noun: verbum, verbī n.
  de: Wort | Äußerung, Verb
  en: word | verb
saepe:
  adv: saepe, saepius, saepissimē
  de: oft | häufig, oftmals
  en: often | frequently
semper:
  adv: semper
  de: immer | stets, jederzeit
  en: always | ever, forever
