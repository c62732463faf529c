pellere:
  verb: pellere, pellō, pepulī, pulsum
  de: vertreiben, schlagen, stoßen | treiben, verjagen, verbannen
  en: drive (out), defeat, strike | drive away, push, beat, expel, rout, banish, drive back
tangere:
  verb: tangere, tangō, tetigī, tāctum
  de: berühren | anfassen, anrühren
  en: touch
telum:
  noun: tēlum, tēlī n.
  de: Geschoss, Waffe | Wurfgeschoss, Geschoß, Wurfwaffe, Angriffswaffe, Speer
  en: missile, weapon | spear, javelin, dart
proelium:
  noun: proelium, proeliī n.
  de: Schlacht, Gefecht | Kampf
  en: battle | fight, combat
fuga:
  noun: fuga, fugae f.
  de: Flucht
  en: flight, escape | rout, fleeing

defendere:
  verb: dēfendere, dēfendō, dēfendī, dēfēnsum
  de: verteidigen, abwehren | schützen, beschützen
  en: defend, ward off | protect
resistere:
  verb: resistere, resistō, restitī + dat
  de: Widerstand leisten, stehen bleiben | widerstehen, sich widersetzen, stehenbleiben, sich wehren
  en: resist, stop | oppose, withstand, halt, stand still
castra:
  noun: castra, castrōrum n.
  de: Lager | Feldlager, Heerlager, Militärlager, Kriegslager
  en: camp | military camp, army camp, fort
socius:
  noun: socius, sociī m.
  de: Gefährte, Verbündeter | Bundesgenosse, Kamerad, Partner, Begleiter, Verbündete
  en: companion, ally | comrade, partner, associate
simul:
  adv: simul
  de: gleichzeitig, zugleich | zur gleichen Zeit, zur selben Zeit, zusammen
  en: at the same time, together | simultaneously, at once

poscere:
  verb: poscere, poscō, poposcī
  de: fordern, verlangen
  en: demand, ask for | request, require, call for
parcere:
  verb: parcere, parcō, pepercī/parsī, parsūrus + dat
  de: verschonen, schonen, sparen | Rücksicht nehmen
  en: spare, use sparingly | show mercy, show mercy to, be sparing
pax:
  noun: pāx, pācis f.; singularOnly
  de: Frieden | Friede
  en: peace
inimicus:
  noun: inimīcus, inimīcī m.
  de: (persönlicher) Feind, Gegner | Widersacher
  en: (personal) enemy | foe, opponent
iniuria:
  noun: iniūria, iniūriae f.
  de: Unrecht, Beleidigung | Ungerechtigkeit, Gewalttat, Kränkung
  en: wrong, injustice, insult | injury, harm, wrongdoing

accidere:
  verb: accidere, accidō, accidī; intransitive thirdPersonOnly noPassive
  de: geschehen, sich ereignen, zustoßen | passieren, vorfallen, widerfahren
  en: happen | occur, take place, befall
constituere:
  verb: cōnstituere, cōnstituō, cōnstituī, cōnstitūtum; thirdPersonPassive
  de: beschließen, festsetzen, aufstellen | festlegen, sich entschließen, entscheiden, bestimmen, errichten, gründen
  en: decide, fix, set up | establish, determine, resolve, appoint, arrange
nuntius:
  noun: nūntius, nūntiī m.
  de: Bote, Nachricht | Botschaft, Meldung
  en: messenger, message | news
maritus:
  noun: marītus, marītī m.
  de: Ehemann | Mann, Gatte, Gemahl, Ehegatte
  en: husband
denique:
  adv: dēnique
  de: schließlich, zuletzt | endlich, am Ende, kurz, kurzum
  en: finally, in short | at last, lastly, in the end, eventually

ascendere:
  verb: ascendere/adscendere, ascendō/adscendō, ascendī/adscendī, ascēnsum/adscēnsum; thirdPersonPassive
  de: hinaufsteigen, besteigen | steigen, ersteigen, aufsteigen, emporsteigen, klettern, hinaufklettern
  en: climb, go up | ascend, climb up, mount, board
vertere:
  verb: vertere, vertō, vertī, versum
  de: wenden, drehen, verwandeln | umdrehen, umwenden, kehren, umkehren, übersetzen
  en: turn, change | turn round, turn around, transform, translate
occidere-kill:
  verb: occīdere, occīdō, occīdī, occīsum
  de: töten, erschlagen | niederhauen, niederschlagen, umbringen, ermorden
  en: kill, strike down | slay, cut down, murder
pugna:
  noun: pugna, pugnae f.
  de: Kampf, Schlacht | Gefecht
  en: fight, battle | combat, fighting
medius:
  adj: medius, media, medium; noComparison
  de: mitten (in), (der) mittlere | mittlerer, in der Mitte, Mitte, inmitten
  en: (the) middle of, middle | in the middle, in the middle of, central, mid
