title: Formīca et cicāda | Die Ameise und die Zikade | The ant and the cicada
laterWords: [aestas, hiems, saltare]
sentences: |
  Aestāte formīca magnā cūrā frūmentum(acc) colligit et sub terram trahit.
  Im Sommer sammelt die Ameise mit großer Sorgfalt Getreide und schleppt es unter die Erde.
  In summer the ant collects grain with great care and drags it under the ground.

  Cicāda formīcam cōnspicit et rīdet: "Cūr semper labōrās? Ego sine cūrīs(abl) vīvō!"
  Die Zikade erblickt die Ameise und lacht: "Warum arbeitest du immer? Ich lebe ohne Sorgen!"
  The cicada catches sight of the ant and laughs: "Why are you always working? I live without cares!"

  Formīca respondet: "Accipe cōnsilium(acc) meum(acc n): collige tū quoque frūmentum(acc)!"
  Die Ameise antwortet: "Nimm meinen Rat an: Sammle auch du Getreide!"
  The ant replies, "Take my advice: collect some grain yourself too!"

  Sed cicāda labōrāre nōn cupit; in herbā manet et cantāre incipit.
  Aber die Zikade will nicht arbeiten; sie bleibt im Gras und fängt an zu singen.
  But the cicada does not want to work; she stays in the grass and begins to sing.

  Mox hiems venit: cicāda multīs(abl m) locīs(abl) cibum quaerit, sed nihil(acc) invenit.
  Bald kommt der Winter: Die Zikade sucht an vielen Orten Nahrung, aber sie findet nichts.
  Soon winter comes: the cicada looks for food in many places, but finds nothing.

  Ergō cōnsilium(acc) capit et ad formīcam properat.
  Also fasst sie einen Plan und eilt zur Ameise.
  So she forms a plan and hurries to the ant.

  "Edere cupiō", inquit, "et tū satis habēs: adiuvā amīcam tuam!"
  "Ich will essen", sagt sie, "und du hast genug: Hilf deiner Freundin!"
  "I want to eat," she says, "and you have enough: help your friend!"

  "Quid(acc) cicādae(nom) aestāte faciunt?" rogat formīca; cicāda respondet: "Cantāmus."
  "Was machen die Zikaden im Sommer?", fragt die Ameise; die Zikade antwortet: "Wir singen."
  "What do cicadas do in summer?" asks the ant; the cicada replies, "We sing."

  Tum formīca: "Sī aestāte cantātis", inquit, "hieme saltāte!"
  Da sagt die Ameise: "Wenn ihr im Sommer singt, dann tanzt im Winter!"
  Then the ant says, "If you sing in summer, dance in winter!"

  Ita cicāda nihil(acc) accipit et tandem cōnsilium(acc) formīcae(gen) intellegit.
  So bekommt die Zikade nichts und versteht endlich den Rat der Ameise.
  So the cicada receives nothing, and at last she understands the ant's advice.
questions: |
  Wohin bringt die Ameise das Getreide? | Where does the ant take the grain?
  - In den Wald | Into the wood
  + Unter die Erde | Under the ground
  - Ins hohe Gras | Into the long grass

  Was tut die Zikade im Winter zuerst? | What does the cicada do first in winter?
  + Sie sucht selbst nach Nahrung. | She looks for food herself.
  - Sie raubt der Ameise Getreide. | She steals grain from the ant.
  - Sie singt der Ameise etwas vor. | She sings a song to the ant.

  Was soll die Zikade nach den Worten der Ameise im Winter tun? | What does the ant tell the cicada to do in winter?
  - Schlafen | Sleep
  - Arbeiten | Work
  - Singen | Sing
  + Tanzen | Dance
