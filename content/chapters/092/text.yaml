title: Simōnidēs et ars memoriae | Simonides und die Gedächtniskunst | Simonides and the art of memory
sentences: |
  Simōnidēs poēta quondam in Thessaliā apud Scopam, hominem dīvitem(m) et superbum(acc m), cēnābat.
  Der Dichter Simonides speiste einst in Thessalien bei Skopas, einem reichen und hochmütigen Mann.
  The poet Simonides was once dining in Thessaly at the house of Scopas, a rich and arrogant man.

  Ibi carmen(acc) canere coepit, in quō(qui n) nōn sōlum(solum) Scopam laudābat, sed etiam facta(factum acc) Castoris et Pollūcis commemorābat.
  Dort begann er ein Lied zu singen, in dem er nicht nur Skopas lobte, sondern auch die Taten von Kastor und Pollux erwähnte.
  There he began to sing a song in which he not only praised Scopas but also mentioned the deeds of Castor and Pollux.

  Scopam autem, quī(qui sg) laudēs(laus acc) aliōrum(m) ōderat, iam carminis taedēbat.
  Skopas aber, der Lob für andere hasste, hatte das Lied schon satt.
  But Scopas, who hated praise of others, was already tired of the song.

  "Nōn libet mihi", ait, "tōtam mercēdem solvere: alteram partem ā geminīs(m) tuīs(abl m) pete, quōrum(qui m) totiēns mentiōnem fēcistī!"
  "Ich habe keine Lust", sagte er, "den ganzen Lohn zu zahlen: Verlang die andere Hälfte von deinen Zwillingen, die du so oft erwähnt hast!"
  "I do not feel like paying the whole fee," he said. "Ask for the other half from your twins, of whom you have made mention so often!"

  Convīvās poētae(gen) miserēbat, sed Scopam avāritiae(gen) suae(gen) nōn puduit.
  Die Gäste hatten Mitleid mit dem Dichter, aber Skopas schämte sich nicht für seinen Geiz.
  The guests pitied the poet, but Scopas was not ashamed of his meanness.

  Paulō post servus ad Simōnidem accessit et "Exī, quaesō!" ait. "Duo(nom m) iuvenēs(nom) ad iānuam stant tēque(acc) ēvocant."
  Wenig später trat ein Sklave zu Simonides und sagte: "Geh bitte hinaus! Zwei junge Männer stehen an der Tür und rufen dich heraus."
  A little later a slave came up to Simonides and said, "Please go outside! Two young men are standing at the door and calling you out."

  Poēta surrēxit et exiit, sed forīs(foris) nēminem vīdit.
  Der Dichter stand auf und ging hinaus, sah draußen aber niemanden.
  The poet got up and went out, but saw nobody outside.

  Neque tamen eum convīvium(acc) relīquisse paenituit: eō(is n) ipsō(n) tempore tēctum(tectum nom) concidit(perf) et Scopam cum(cum-with) omnibus(m) convīvīs obruit(perf).
  Und doch bereute er es nicht, das Gastmahl verlassen zu haben: Genau zu dieser Zeit stürzte das Dach ein und verschüttete Skopas mit allen Gästen.
  And yet he did not regret having left the banquet: at that very moment the roof collapsed and buried Scopas with all his guests.

  Propinquī(nom) mortuōs(mortuus), ut decet, sepelīre volēbant, sed nēminem aspectū(aspectus) recognōscere poterant.
  Die Verwandten wollten die Toten bestatten, wie es sich gehört, konnten aber niemanden am Aussehen wiedererkennen.
  The relatives wanted to give the dead a burial, as is fitting, but they could not recognise anyone by his appearance.

  Simōnidēs autem meminerat, ubi(ubi) quisque accubuisset; itaque singulōs nōmināre potuit.
  Simonides aber erinnerte sich, wo jeder bei Tisch gelegen hatte; deshalb konnte er sie einzeln benennen.
  But Simonides remembered where each one had reclined at table, and so he was able to name them one by one.

  Ita intellēxit nihil(acc) contrā oblīviōnem plūs(acc) prōdesse quam(quam) ōrdinem.
  So erkannte er, dass gegen das Vergessen nichts besser hilft als Ordnung.
  In this way he realised that nothing is of more use against forgetfulness than order.

  "Sī multa(acc) meminisse vultis", aiēbat posteā, "multum(multum) rēfert singulās rēs(acc) cōgitātiōne in certīs(m) locīs pōnere."
  "Wenn ihr euch an vieles erinnern wollt", pflegte er später zu sagen, "ist es sehr wichtig, die einzelnen Dinge in Gedanken an bestimmte Plätze zu legen."
  "If you want to remember many things," he used to say afterwards, "it matters greatly that you put each one in a fixed place in your thoughts."

  Iuvenēs(acc) autem illōs Castorem et Pollūcem fuisse aiunt: sīc geminī(nom) suam mercēdis partem solvērunt.
  Jene jungen Männer aber, sagt man, seien Kastor und Pollux gewesen: So zahlten die Zwillinge ihren Teil des Lohnes.
  And they say that those young men were Castor and Pollux: that is how the twins paid their share of the fee.
questions: |
  Warum will Skopas nicht den ganzen Lohn zahlen? | Why does Scopas refuse to pay the whole fee?
  - Das Lied hat den Gästen nicht gefallen. | The guests did not like the song.
  + Das Lied hat nicht nur ihn gelobt. | The song did not praise him alone.
  - Das Lied ist viel zu kurz gewesen. | The song was far too short.

  Warum verlässt Simonides das Haus? | Why does Simonides leave the house?
  + Zwei junge Männer lassen ihn rufen. | Two young men have sent for him.
  - Er bemerkt einen Riss im Dach. | He notices a crack in the roof.
  - Skopas lässt ihn hinauswerfen. | Scopas has him thrown outside.

  Woran erkennt Simonides die Toten? | How does Simonides identify the dead?
  - An ihren Ringen | By their rings
  - An ihren Kleidern | By their clothes
  + An ihren Plätzen | By their places
