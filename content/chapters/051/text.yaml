title: Daedalus et Īcarus | Dädalus und Ikarus | Daedalus and Icarus
sentences: |
  Daedalus, faber praeclārus, Athēnīs(abl) expulsus cum(cum-with) Īcarō fīliō(abl) in Crētā īnsulā vīvēbat.
  Dädalus, ein hochberühmter Handwerker, lebte mit seinem Sohn Ikarus auf der Insel Kreta, nachdem er aus Athen vertrieben worden war.
  Daedalus, a very famous craftsman, was living with his son Icarus on the island of Crete after being driven out of Athens.

  Longō(abl n) exsiliō(abl) vexātus domum redīre cupiēbat, sed Mīnōs(nom), rēx sevērus, eum in cūstōdiā tenēbat.
  Weil ihn die lange Verbannung quälte, wollte er nach Hause zurückkehren, aber Minos, ein strenger König, hielt ihn in Haft.
  Because he was tormented by his long exile, he longed to return home, but Minos, a stern king, kept him in custody.

  Rēx saepe rogātus tamen virum tam ūtilem(m) nōn dīmīsit.
  Obwohl der König oft gebeten worden war, ließ er einen so nützlichen Mann nicht gehen.
  Although he had often been asked, the king did not let such a useful man go.

  Tum Daedalus "Etsī Mīnōs terram et mare(acc) cūstōdit", inquit, "āēr nōbīs(dat) patet."
  Da sagte Dädalus: "Auch wenn Minos Land und Meer bewacht, steht uns die Luft offen."
  Then Daedalus said, "Even if Minos guards the land and the sea, the air lies open to us."

  In locō occultō(abl m) pennās paulātim collēctās fīlō(abl) et cērā iūnxit; ita ālās levēs(acc f) composuit.
  An einem verborgenen Ort verband er Federn, die er nach und nach gesammelt hatte, mit Faden und Wachs; so setzte er leichte Flügel zusammen.
  In a hidden place he joined with thread and wax the feathers he had gradually collected; in this way he put together light wings.

  Quās(qui) umerīs(dat) fīliī(gen) impōnēns(nom m) "Mediā viā volā!" inquit. "Sī nimis dēscenderis, undae(nom) pennīs(dat) nocēbunt; sī nimis ascenderis(futp), sōl(nom)."
  Während er sie seinem Sohn an die Schultern legte, sagte er: "Flieg auf dem mittleren Weg! Wenn du zu tief sinkst, werden die Wellen den Federn schaden, wenn du zu hoch steigst, die Sonne."
  As he was putting them on his son's shoulders, he said, "Fly a middle course! If you go too low, the waves will harm the feathers; if you go too high, the sun will."

  Mox pāstōrēs(nom) et agricolae(nom) eōs per āera volantēs(acc m) vīdērunt et deōs esse putāvērunt.
  Bald sahen Hirten und Bauern sie durch die Luft fliegen und glaubten, sie seien Götter.
  Soon shepherds and farmers saw them flying through the air and thought that they were gods.

  Īcarus prīmō(primo) perīculum(acc) timēns(nom m) prope patrem manēbat.
  Ikarus blieb zuerst in der Nähe des Vaters, weil er die Gefahr fürchtete.
  At first Icarus stayed near his father because he feared the danger.

  Deinde puer, tam dīligenter monitus, tamen dicta(dictum acc) patris neglēxit et caelum(acc) altum(altus acc n) petīvit.
  Dann missachtete der Junge, obwohl er so sorgfältig gewarnt worden war, die Worte des Vaters und strebte hoch zum Himmel.
  Then the boy, although he had been warned so carefully, disregarded his father's words and made for the heights of the sky.

  Ibi cēra calōre sōlis(sol) tācta(nom f) iam mollis(nom f) erat neque pennās tenēbat.
  Dort war das Wachs, weil die Hitze der Sonne es getroffen hatte, schon weich und hielt die Federn nicht mehr.
  There, because it had been touched by the heat of the sun, the wax was now soft and did not hold the feathers.

  Puer patrem frūstrā vocāns(nom m) praeceps(nom m) in mare cecidit.
  Während der Junge vergeblich nach dem Vater rief, stürzte er kopfüber ins Meer.
  While calling in vain for his father, the boy fell headlong into the sea.

  Daedalus fīlium diū quaesīvit, dōnec pennās in undīs natantēs(acc f) cōnspexit.
  Dädalus suchte seinen Sohn lange, bis er die Federn erblickte, die auf den Wellen schwammen.
  Daedalus searched for his son for a long time, until he caught sight of the feathers floating on the waves.

  Corpus(acc) in sinū īnsulae(gen) propinquae(gen) inventum(acc n) flēns(nom m) sepelīvit; ea(nom f) īnsula ā nōmine puerī(gen) Īcaria appellātur.
  Nachdem er den Leichnam in der Bucht einer nahen Insel gefunden hatte, begrub er ihn weinend; diese Insel wird nach dem Namen des Jungen Ikaria genannt.
  After finding the body in the bay of a nearby island, he buried it, weeping; that island is called Icaria after the boy's name.
questions: |
  Was soll nach Dädalus' Worten geschehen, wenn Ikarus zu tief fliegt? | According to Daedalus, what will happen if Icarus flies too low?
  - Die Wächter werden ihn sehen. | The guards will see him.
  + Die Wellen werden den Federn schaden. | The waves will harm the feathers.
  - Der Wind wird ihn nicht mehr tragen. | The wind will no longer carry him.

  Wofür halten die Hirten und Bauern die beiden? | What do the shepherds and farmers take the two for?
  - Für Adler | Eagles
  - Für Ungeheuer | Monsters
  + Für Götter | Gods

  Warum bleibt Ikarus zuerst nahe beim Vater? | Why does Icarus stay near his father at first?
  + Er fürchtet die Gefahr. | He fears the danger.
  - Er kennt den Weg nicht. | He does not know the way.
  - Seine Flügel sind zu schwer. | His wings are too heavy.
