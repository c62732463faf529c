title: Leō et mūs | Der Löwe und die Maus | The lion and the mouse
glosses:
  rodere:
    verb: rōdere, rōdō, rōsī, rōsum
    de: nagen (an), benagen
    en: gnaw
sentences: |
  Dum leō in silvā dormit, mūs parvus forte per tergum(acc) bēstiae(gen) currit.
  Während ein Löwe im Wald schläft, läuft eine kleine Maus zufällig über den Rücken des Tieres.
  While a lion is sleeping in the wood, a little mouse happens to run over the beast's back.

  Ita leōnem excitat; leō īrātus mūrem capit et interficere cupit.
  So weckt sie den Löwen; zornig fängt der Löwe die Maus und will sie töten.
  In this way he wakes the lion; the angry lion catches the mouse and wants to kill him.

  Mūs magnō(abl m) in timōre est et clāmat: "Dīmitte mē(acc)! Sī mihi vītam dōnās, tibi auxilium(acc) prōmittō."
  Die Maus ist in großer Angst und ruft: "Lass mich gehen! Wenn du mir das Leben schenkst, verspreche ich dir Hilfe."
  The mouse is in great fear and cries, "Let me go! If you grant me my life, I promise you help."

  Leō rīdet: "Num vōs(nom) mūrēs(nom) leōnem adiuvāre potestis?"
  Der Löwe lacht: "Könnt ihr Mäuse etwa einem Löwen helfen?"
  The lion laughs: "Surely you mice cannot help a lion?"

  Quamquam mūrī nōn crēdit, tamen bēstiam parvam dīmittit.
  Obwohl er der Maus nicht glaubt, lässt er das kleine Tier dennoch gehen.
  Although he does not believe the mouse, he still lets the little animal go.

  At mox leō in laqueōs hominum cadit neque fugere potest.
  Aber bald gerät der Löwe in die Schlingen der Menschen und kann nicht fliehen.
  But soon the lion falls into the snares of men and cannot escape.

  Magnā vōce clāmat: "Quis mē(acc) līberāre potest?"
  Mit lauter Stimme ruft er: "Wer kann mich befreien?"
  In a loud voice he cries, "Who can set me free?"

  Mūs vōcem audit, statim venit, laqueōs rōdere incipit.
  Die Maus hört die Stimme, kommt sofort und fängt an, an den Schlingen zu nagen.
  The mouse hears the voice, comes at once and begins to gnaw the snares.

  Post longum(acc m) labōrem rēgem bēstiārum līberat.
  Nach langer Arbeit befreit sie den König der Tiere.
  After long toil he frees the king of the beasts.

  Tum leō: "Tibi", inquit, "salūtem dēbeō; etiam amīcī(nom) parvī(nom) nōs(acc) servāre possunt."
  Da sagt der Löwe: "Dir verdanke ich meine Rettung; auch kleine Freunde können uns retten."
  Then the lion says, "I owe my safety to you; even little friends can save us."
questions: |
  Wodurch weckt die Maus den Löwen? | How does the mouse wake the lion?
  - Sie ruft mit lauter Stimme. | He calls out in a loud voice.
  + Sie läuft über seinen Rücken. | He runs over the lion's back.
  - Sie nagt an seinem Fuß. | He gnaws at the lion's foot.

  Was hält der Löwe vom Versprechen der Maus? | What does the lion make of the mouse's promise?
  + Er glaubt nicht daran. | He does not believe it.
  - Er ist dankbar dafür. | He is grateful for it.
  - Er wird zornig darüber. | He is angered by it.

  Wie erfährt die Maus, dass der Löwe in Gefahr ist? | How does the mouse learn that the lion is in danger?
  - Sie sieht die Jäger. | He sees the hunters.
  - Ein Freund erzählt es ihr. | A friend tells him.
  + Sie hört seine Stimme. | He hears the lion's voice.
