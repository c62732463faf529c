duo:
  num: duo, duae, duo
  de: zwei | 2
  en: two | 2
tres:
  num: trēs, tria
  de: drei | 3
  en: three | 3
quattuor:
  num: quattuor
  de: vier | 4
  en: four | 4
quot:
  pron: quot
  de: wie viele? | wieviele
  en: how many? | as many as
pretium:
  noun: pretium, pretiī n.
  de: Preis, Wert | Lohn, Kaufpreis, Geld, Lösegeld
  en: price, value | cost, worth, reward, payment, ransom

quinque:
  num: quīnque
  de: fünf | 5
  en: five | 5
sex:
  num: sex
  de: sechs | 6
  en: six | 6
quartus:
  num: quārtus, quārta, quārtum
  de: (der) vierte | vierter, viertes
  en: fourth | 4th
quintus:
  num: quīntus, quīnta, quīntum
  de: (der) fünfte | fünfter, fünftes
  en: fifth | 5th
nix:
  noun: nix, nivis f.
  de: Schnee
  en: snow

septem:
  num: septem
  de: sieben | 7
  en: seven | 7
octo:
  num: octō
  de: acht | 8
  en: eight | 8
novem:
  num: novem
  de: neun | 9
  en: nine | 9
urere:
  verb: ūrere, ūrō, ussī, ustum
  de: (etwas) verbrennen | versengen, brennen, niederbrennen, ausdörren, in Brand setzen
  en: burn (something) | scorch, burn up, burn down, parch
lacrimare:
  verb: lacrimāre, lacrimō, lacrimāvī, lacrimātum; intransitive
  de: weinen | Tränen vergießen, tränen
  en: cry, weep | shed tears

decem:
  num: decem
  de: zehn | 10
  en: ten | 10
viginti:
  num: vīgintī
  de: zwanzig | 20
  en: twenty | 20
mille:
  num: mīlle
  de: tausend | eintausend, 1000
  en: (a) thousand | one thousand, 1000
passus:
  noun: passus, passūs m.
  de: Schritt, Doppelschritt (etwa 1,5 m)
  en: pace (about 1.5 m), step | double pace, double step, stride, footstep
producere:
  verb: prōdūcere, prōdūcō, prōdūxī, prōductum
  de: vorführen, vorrücken lassen, in die Länge ziehen | hervorführen, vorwärtsführen, hinausführen, herausführen, hervorbringen, ausdehnen, verlängern
  en: bring forward, lead out, prolong | lead forward, lead forth, bring out, produce, extend, draw out

centum:
  num: centum
  de: hundert | einhundert, 100
  en: (a) hundred | one hundred, 100
semel:
  adv: semel
  de: einmal, ein einziges Mal | ein Mal
  en: once, a single time | one time
bis:
  adv: bis
  de: zweimal | zwei Mal
  en: twice | two times
fructus:
  noun: frūctus, frūctūs m.
  de: Frucht, Ertrag, Nutzen | Gewinn, Lohn, Ernte, Erfolg, Genuss
  en: fruit, produce, profit | crop, yield, reward, benefit, enjoyment
dedere:
  verb: dēdere, dēdō, dēdidī, dēditum
  de: ausliefern, übergeben, widmen | hingeben, ergeben, preisgeben, überlassen
  en: hand over, surrender, devote | give up, deliver, yield, dedicate

tot:
  pron: tot
  de: so viele | soviele, ebenso viele
  en: so many | as many, that many
calamitas:
  noun: calamitās, calamitātis f.
  de: Unglück, Schaden, Niederlage | Unheil, Katastrophe, Verlust
  en: disaster, damage, defeat | misfortune, calamity, loss, catastrophe
motus:
  noun: mōtus, mōtūs m.
  de: Bewegung, Erregung, Aufruhr | Regung, Unruhe, Aufstand, Erschütterung, Beben
  en: movement, emotion, uprising | motion, disturbance, revolt, rebellion, commotion
sensus:
  noun: sēnsus, sēnsūs m.
  de: Sinn, Gefühl, Wahrnehmung | Empfindung, Verstand, Bewusstsein, Gesinnung, Bedeutung
  en: sense, feeling, perception | sensation, meaning, awareness
perspicere:
  verb: perspicere, perspiciō, perspexī, perspectum
  de: durchschauen, (genau) erkennen | genau betrachten, genau sehen, prüfen, besichtigen, hindurchsehen
  en: see through, see clearly | perceive, examine, inspect, recognise, recognize, understand, realise, realize
