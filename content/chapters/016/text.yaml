title: Arīōn et delphīnus | Arion und der Delfin | Arion and the dolphin
laterWords: [lyra, desilire]
sentences: |
  Arīōn poēta in oppidīs(abl) Italiae(gen) cantat multumque(acc n) aurum(acc) accipit.
  Der Dichter Arion singt in den Städten Italiens und bekommt viel Gold.
  The poet Arion sings in the towns of Italy and receives much gold.

  Tandem Tarentum(acc) relinquit et in Graeciam ad Periandrum rēgem nāvigat.
  Schließlich verlässt er Tarent und segelt nach Griechenland zu König Periander.
  At last he leaves Tarentum and sails to King Periander in Greece.

  At nautae(nom), quod aurī cupidī(nom) sunt, cōnsilium(acc) malum(acc n) capiunt: poētam interficere cupiunt.
  Aber weil die Seeleute gierig nach dem Gold sind, fassen sie einen bösen Plan: Sie wollen den Dichter töten.
  But because the sailors are greedy for the gold, they form a wicked plan: they want to kill the poet.

  Arīōn perīculum(acc) intellegit et clāmat: "Aurum(acc) vōbīs(dat) trādō, sed relinquite mihi vītam!"
  Arion erkennt die Gefahr und ruft: "Das Gold übergebe ich euch, aber lasst mir das Leben!"
  Arion realises the danger and cries, "I hand over the gold to you, but leave me my life!"

  Nautae(nom) respondent: "Tē(acc) dīmittere nōn possumus, quia īram rēgis timēmus."
  Die Seeleute antworten: "Wir können dich nicht gehen lassen, weil wir den Zorn des Königs fürchten."
  The sailors reply, "We cannot let you go, because we fear the king's anger."

  Tum poēta: "Sī vītam āmittere dēbeō", inquit, "iterum cantāre cupiō."
  Da sagt der Dichter: "Wenn ich mein Leben verlieren muss, will ich noch einmal singen."
  Then the poet says, "If I must lose my life, I want to sing once more."

  Lyram capit et magnā vōce cantāre incipit; mox delphīnī(nom) veniunt audiuntque.
  Er nimmt die Leier und fängt an, mit lauter Stimme zu singen; bald kommen Delfine und hören zu.
  He takes his lyre and begins to sing in a loud voice; soon dolphins come and listen.

  Deinde Arīōn in undās altās dēsilit.
  Dann springt Arion in die hohen Wellen hinab.
  Then Arion leaps down into the high waves.

  At ecce, delphīnus poētam tergō(abl) accipit et ad terram portat!
  Aber siehe da, ein Delfin nimmt den Dichter auf den Rücken und trägt ihn an Land!
  But look, a dolphin takes the poet on its back and carries him to land!

  Arīōn delphīnō(dat) prō salūte grātiās agit, ad rēgem properat, dē nautīs(abl) malīs(abl m) nārrat.
  Arion dankt dem Delfin für die Rettung, eilt zum König und erzählt von den bösen Seeleuten.
  Arion thanks the dolphin for his rescue, hurries to the king and tells him about the wicked sailors.

  Mox nautae(nom) quoque veniunt, et rēx rogat: "Ubi est amīcus meus?"
  Bald kommen auch die Seeleute, und der König fragt: "Wo ist mein Freund?"
  Soon the sailors come too, and the king asks, "Where is my friend?"

  "In Italiā bene vīvit", respondent nautae(nom), "et hominibus(dat) valdē placet."
  "Er lebt gut in Italien", antworten die Seeleute, "und gefällt den Leuten sehr."
  "He is living well in Italy," the sailors reply, "and people like him very much."

  Subitō Arīōn intrat; nautae(nom) magnō(abl m) in timōre sunt neque verbum(acc) dīcere possunt.
  Plötzlich tritt Arion ein; die Seeleute sind in großer Angst und können kein Wort sagen.
  Suddenly Arion enters; the sailors are in great fear and cannot say a word.

  Mīlitēs(nom) virōs malōs capiunt, rēxque poētae(dat) aurum(acc) reddit.
  Soldaten ergreifen die bösen Männer, und der König gibt dem Dichter das Gold zurück.
  Soldiers seize the wicked men, and the king gives the gold back to the poet.
questions: |
  Warum lassen die Seeleute Arion nicht gehen, obwohl er ihnen sein Gold anbietet? | Why will the sailors not let Arion go, although he offers them his gold?
  - Das Gold ist ihnen zu wenig. | The gold is not enough for them.
  + Sie fürchten den Zorn des Königs. | They fear the anger of the king.
  - Er soll weiter für sie singen. | They want him to keep singing.

  Was ist Arions letzter Wunsch auf dem Schiff? | What is Arion's last wish on the ship?
  - Dem König zu schreiben | To write to the king
  - Zu den Göttern zu beten | To pray to the gods
  + Noch einmal zu singen | To sing once more

  Was erzählen die Seeleute dem König über Arion? | What do the sailors tell the king about Arion?
  + Es geht ihm gut in Italien. | He is doing well in Italy.
  - Er ist ins Meer gefallen. | He has fallen into the sea.
  - Er kommt mit einem anderen Schiff. | He is coming on another ship.
  - Er hat ihr Gold gestohlen. | He has stolen their gold.
