1: |
  [S Homō quīdam molestus] [D poētae] [V occurrit].
  Ein gewisser lästiger Mensch begegnet dem Dichter.
  A certain annoying man meets the poet.
  not: hominem quendam molestum, poētam, occurrunt

  [S Aliquis] [A ad portum] [V festīnat].
  Irgendjemand eilt zum Hafen.
  Someone is hurrying to the harbour.
  not: aliquem, aliquid, festīnant
2: |
  [A In porticū] [O senātōrem quendam] [V allocūtī sumus].
  In der Säulenhalle haben wir einen gewissen Senator angesprochen.
  In the colonnade we spoke to a certain senator.
  not: senātōrī cuidam, senātor quīdam, allocūtī sunt

  [S Fīdus] [A in culīnā] [O aliquid] [V arripuit].
  Fidus hat in der Küche irgendetwas gepackt.
  Fidus has grabbed something in the kitchen.
  not: alicuius, aliquem, alicui
3: |
  [S Cōnsul] [A cum(cum-with) comitātū(comitatus)] [O mūnicipium quoddam] [V vīsit].
  Der Konsul besucht mit seinem Gefolge eine gewisse Landstadt.
  The consul visits a certain country town with his retinue.
  not: mūnicipiō cuidam, mūnicipia quaedam, vīsunt

  [S Aliquot cīvēs] [D lēgātō cuidam] [A obviam] [V eunt].
  Einige Bürger gehen einem gewissen Gesandten entgegen.
  Several citizens go to meet a certain envoy.
  not: lēgātum quendam, lēgātī cuiusdam, it
4: |
  [S Mercātōrēs quīdam] [A nōnnumquam] [V mentiuntur].
  Gewisse Kaufleute lügen manchmal.
  Certain merchants sometimes lie.
  not: mercātōrēs quōsdam, mentītur, mentīmur

  [V Opīnor] {aci [S aliquem] [O magnam summam(summa)] [V āmīsisse]}.
  Ich vermute, dass irgendjemand eine große Summe verloren hat.
  I suppose that someone has lost a large sum.
  not: aliquis, alicui, āmittere
5: |
  [S Fēminae quaedam] [A in basilicā] [V versantur].
  Gewisse Frauen halten sich in der Basilika auf.
  Certain women spend their time in the basilica.
  not: fēminās quāsdam, in basilicam, versātur

  [S Senātor] [A in petītiōne] [A identidem] [O aliquid] [V pollicētur].
  Der Senator verspricht bei seiner Bewerbung immer wieder irgendetwas.
  During his candidacy the senator promises something again and again.
  not: aliquō, alicuius, pollicentur
6: |
  [S Magister] [O discipulam quandam] [V cōnsōlātur].
  Der Lehrer tröstet eine gewisse Schülerin.
  The teacher comforts a certain schoolgirl.
  not: discipula quaedam, discipulae cuidam, cōnsōlantur

  [S Rēx] [A ab aliquā gente externā] [O auxilium] [V petit].
  Der König erbittet von irgendeinem ausländischen Volk Hilfe.
  The king seeks help from some foreign nation.
  not: aliqua gēns externa, alicui gentī externae, petitur
