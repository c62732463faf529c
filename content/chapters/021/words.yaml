regere:
  verb: regere, regō, rēxī, rēctum
  de: regieren, lenken, leiten | beherrschen, herrschen, steuern
  en: rule, guide | govern, direct, steer, control, reign
augere:
  verb: augēre, augeō, auxī, auctum
  de: vergrößern, vermehren | steigern, erweitern, fördern, mehren, verstärken
  en: enlarge, increase | make bigger, augment, expand, strengthen
dux:
  noun: dux, ducis m./f.
  de: Anführer, Feldherr | Führer, Anführerin, Führerin, Heerführer, Leiter
  en: leader, general | commander, guide, chief
lex:
  noun: lēx, lēgis f.
  de: Gesetz | Bedingung, Vorschrift, Gebot
  en: law | rule, statute
patria:
  noun: patria, patriae f.
  de: Heimat, Vaterland | Heimatland, Heimatstadt, Vaterstadt
  en: homeland, (native) country | fatherland, native land, home country, home

claudere:
  verb: claudere, claudō, clausī, clausum
  de: schließen, einschließen | abschließen, verschließen, zumachen, absperren
  en: close, shut (in) | enclose, lock, block
murus:
  noun: mūrus, mūrī m.
  de: Mauer | Stadtmauer
  en: wall | city wall
aedificare:
  verb: aedificāre, aedificō, aedificāvī, aedificātum; thirdPersonPassive
  de: bauen | erbauen, errichten
  en: build | construct, erect
condere:
  verb: condere, condō, condidī, conditum; thirdPersonPassive
  de: gründen, verwahren, verbergen | erbauen, aufbewahren, verstecken, bergen, bestatten
  en: found, store, hide | establish, build, put away, bury, conceal
nondum:
  adv: nōndum
  de: noch nicht
  en: not yet

cedere:
  verb: cēdere, cēdō, cessī, cessum; intransitive
  de: weichen, nachgeben, gehen | weggehen, zurückweichen, sich zurückziehen
  en: give way, yield, withdraw | go, give in, retreat, go away
ardere:
  verb: ārdēre, ārdeō, ārsī, ārsūrus; intransitive
  de: brennen, glühen | in Flammen stehen, entbrannt sein, lodern
  en: burn, be on fire | blaze, glow
bellum:
  noun: bellum, bellī n.
  de: Krieg
  en: war | warfare
arma:
  noun: arma, armōrum n.
  de: Waffen | Gerät, Geräte, Rüstung
  en: weapons, arms | armour, armor
primo:
  adv: prīmō
  de: zuerst, anfangs | zunächst, am Anfang, erst
  en: at first | first, initially, in the beginning, at the beginning

frangere:
  verb: frangere, frangō, frēgī, frāctum
  de: (etwas) zerbrechen, brechen | zerschlagen, zertrümmern
  en: break | shatter, smash, crush, wreck
iuvare:
  verb: iuvāre, iuvō, iūvī, iūtum, iuvātūrus/iūtūrus + acc
  de: unterstützen, helfen, erfreuen | freuen, Freude machen, nützen
  en: help, please | assist, aid, support, delight
gladius:
  noun: gladius, gladiī m.
  de: Schwert
  en: sword
tantus:
  adj: tantus, tanta, tantum; noComparison
  de: so groß, so viel | so bedeutend, so gewaltig
  en: so great, so big, so much | so large, such great, such a great, such a big, such
quantus:
  adj: quantus, quanta, quantum; noComparison
  de: wie groß, wie viel | wieviel
  en: how big, how great, how much | how large

convenire:
  verb: convenīre, conveniō, convēnī, conventum; thirdPersonPassive
  de: zusammenkommen, (jemanden) treffen, zusammenpassen | sich versammeln, sich treffen, besuchen, passen, sich einigen, übereinkommen
  en: come together, meet, suit | gather, assemble, agree, fit
persuadere:
  verb: persuādēre, persuādeō, persuāsī, persuāsum + dat
  de: überzeugen, überreden
  en: convince, persuade
signum:
  noun: signum, signī n.
  de: Zeichen, Feldzeichen, Statue | Signal, Merkmal, Standbild, Götterbild, Siegel, Vorzeichen
  en: sign, signal, (military) standard, statue | mark, seal
aquila:
  noun: aquila, aquilae f.
  de: Adler | Legionsadler
  en: eagle
mortuus:
  adj: mortuus, mortua, mortuum; noComparison
  de: tot, gestorben | verstorben, Toter
  en: dead | deceased
