title: Orpheus et Eurydicē | Orpheus und Eurydike | Orpheus and Eurydice
sentences: |
  Cum(cum-when) Orpheus ad lyram canēbat, nōn sōlum(solum) bēstiae(nom), sed etiam arborēs(nom) ad eum veniēbant.
  Wenn Orpheus zur Leier sang, kamen nicht nur die wilden Tiere, sondern auch die Bäume zu ihm.
  Whenever Orpheus sang to the lyre, not only the wild animals but also the trees came to him.

  Sed uxor eius(m) Eurydicē(nom), dum per herbam ambulat, repente cecidit et periit: serpēns eam momorderat.
  Doch während seine Frau Eurydike durch das Gras ging, stürzte sie plötzlich und starb: Eine Schlange hatte sie gebissen.
  But while his wife Eurydice was walking through the grass, she suddenly fell and died: a snake had bitten her.

  Orpheus "Ad īnferōs dēscendam", inquit, "neque canere dēsinam, dōnec uxōrem recēperō."
  Orpheus sagte: "Ich werde in die Unterwelt hinabsteigen und nicht aufhören zu singen, bis ich meine Frau zurückbekommen habe."
  Orpheus said, "I shall go down to the underworld, and I shall not stop singing until I have got my wife back."

  Per tenebrās ad Plūtōnem et Prōserpinam vēnit et vōce dulcī(abl f) cecinit:
  Durch die Finsternis kam er zu Pluto und Proserpina und sang mit lieblicher Stimme:
  He came through the darkness to Pluto and Proserpina and sang in a sweet voice:

  "Sī mihi uxōrem reddideritis, semper vōs(acc) laudābō; sīn eam retinueritis, ego quoque hīc manēbō."
  "Wenn ihr mir meine Frau zurückgebt, werde ich euch immer preisen; wenn ihr sie aber zurückhaltet, werde auch ich hier bleiben."
  "If you give me back my wife, I shall always praise you; but if you keep her, I too shall stay here."

  Hae precēs(nom) omnēs(acc m) commōvērunt; etiam animae(nom) mortuōrum(m) flēbant.
  Diese Bitten bewegten alle; sogar die Seelen der Toten weinten.
  These pleas moved everyone; even the souls of the dead were weeping.

  Tum Plūtō "Tē(acc) uxōrem redūcere sinam", inquit, "sed ūnā(unus) condiciōne: in itinere tē(acc) respicere vetō."
  Da sagte Pluto: "Ich werde dich deine Frau zurückführen lassen, aber unter einer Bedingung: Ich verbiete dir, auf dem Weg zurückzublicken."
  Then Pluto said, "I shall let you lead your wife back, but on one condition: I forbid you to look back on the journey."

  "Sī respexeris, eam rūrsus perdēs."
  "Wenn du zurückblickst, wirst du sie wieder verlieren."
  "If you look back, you will lose her again."

  Orpheus viā difficilī(abl f) ascendēbat; Eurydicē(nom) propter vulnus tardē post eum ībat.
  Orpheus stieg auf einem schwierigen Weg hinauf; Eurydike ging wegen ihrer Wunde langsam hinter ihm.
  Orpheus was climbing by a difficult path; because of her wound, Eurydice was walking slowly behind him.

  Iam ille lūcem cernēbat, sed post tergum nihil(acc) audiēbat.
  Schon sah er das Licht, doch hinter seinem Rücken hörte er nichts.
  He could already see the light, but behind his back he heard nothing.

  "Sī adest", cōgitābat, "cūr eam nōn audiō? Sī cecidit, eam adiuvāre dēbeō."
  "Wenn sie da ist", dachte er, "warum höre ich sie nicht? Wenn sie gestürzt ist, muss ich ihr helfen."
  "If she is here," he thought, "why do I not hear her? If she has fallen, I must help her."

  Tandem amor timorque eum vīcērunt: respexit.
  Schließlich überwältigten ihn Liebe und Angst: Er blickte zurück.
  At last love and fear overcame him: he looked back.

  Eurydicē(nom) frūstrā dexteram tetendit; "Valē!" dīxit et in tenebrās abiit.
  Vergeblich streckte Eurydike die rechte Hand aus; sie sagte "Leb wohl!" und verschwand in der Finsternis.
  In vain Eurydice stretched out her right hand; she said "Farewell!" and went away into the darkness.

  Orpheus sōlus ad lūcem rediit et posteā nihil(acc) nisi carmina(acc) trīstia(acc) cecinit.
  Orpheus kehrte allein ans Licht zurück und sang danach nichts als traurige Lieder.
  Orpheus returned to the light alone, and afterwards he sang nothing but sad songs.
questions: |
  Was will Orpheus tun, wenn die Götter Eurydike nicht freigeben? | What will Orpheus do if the gods do not release Eurydice?
  - Seine Leier für immer zerbrechen | Break his lyre once and for all
  + Selbst in der Unterwelt bleiben | Stay in the underworld himself
  - Die oberen Götter zu Hilfe rufen | Call on the gods above for help

  Warum geht Eurydike langsam? | Why does Eurydice walk slowly?
  + Wegen ihrer Wunde | Because of her wound
  - Wegen der Dunkelheit | Because of the darkness
  - Wegen Plutos Befehl | Because of Pluto's order

  Warum wird Orpheus kurz vor dem Ziel unruhig? | Why does Orpheus grow anxious near the end of the climb?
  - Eurydike ruft ihn um Hilfe. | Eurydice calls to him for help.
  - Er sieht das Licht nicht mehr. | He can no longer see the light.
  + Er hört nichts hinter sich. | He hears nothing behind him.
