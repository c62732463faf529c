title: Herculēs et Cerberus | Herkules und Zerberus | Hercules and Cerberus
sentences: |
  Eurystheus rēx, cum(cum-when) verērētur, nē Herculēs sibi(sg) rēgnum(acc) ēriperet, labōrem(labor) quaesīvit, quem(qui) nēmō perficere posset.
  Weil König Eurystheus fürchtete, dass Herkules ihm die Herrschaft entreißen würde, suchte er eine Aufgabe, die niemand vollbringen konnte.
  Since King Eurystheus feared that Hercules would snatch his kingdom from him, he looked for a labour that nobody could complete.

  Per praecōnem igitur Herculī nūntiāvit ūnum(acc n) opus(acc) restāre: ad īnferōs(inferi) dēscenderet et Cerberum, quī(qui sg) ibi portās(porta) cūstōdīret, vīvum(acc m) addūceret.
  Durch einen Herold meldete er also dem Herkules, eine einzige Arbeit sei noch übrig: Er solle in die Unterwelt hinabsteigen und Zerberus, der dort die Tore bewache, lebend herbeibringen.
  So through a herald he announced to Hercules that one task remained: he was to go down to the underworld and bring back alive Cerberus, who guarded the gates there.

  Quid(acc) faceret Herculēs? Quamvīs(quamvis) perīculōsum(nom n) iter(nom) esset, bēluam petītum(supine) profectus(proficisci) est.
  Was hätte Herkules tun sollen? Wenn der Weg auch noch so gefährlich war, er brach auf, um das Untier zu holen.
  What was Hercules to do? However dangerous the journey was, he set out to fetch the beast.

  Per spēluncam horridam penitus sub terram dēscendit(perf), quoad ad Stygem pervēnit.
  Durch eine schreckliche Höhle stieg er tief unter die Erde hinab, bis er zur Styx gelangte.
  Through a dreadful cave he went down deep under the earth, until he reached the Styx.

  Charōn(nom), tametsī vīvōs trāicere nefās(nom) erat, aspectū(aspectus) virī(gen) perterritus nōn recūsāvit, quīn eum nāviculā veheret.
  Vom Anblick des Mannes erschreckt, weigerte sich Charon nicht, ihn in seinem Boot zu fahren, obwohl es ein Frevel war, Lebende überzusetzen.
  Even though it was a sin to take the living across, Charon, terrified by the sight of the man, did not refuse to carry him in his boat.

  Plūtō autem, cum(cum-when) causam itineris audīsset, "Nōn obstō", ait, "quōminus canem meum(acc m) abdūcās, dummodo eum inermis(nom m) vincās."
  Pluto aber sagte, als er den Grund der Reise gehört hatte: "Ich hindere dich nicht daran, meinen Hund wegzuführen, wenn du ihn nur unbewaffnet besiegst."
  And Pluto, when he had heard the reason for the journey, said, "I do not stop you from taking my dog away, provided that you defeat him unarmed."

  "Sed cum(cum-when) eum rēgī mōnstrāveris(futp), statim redūcitō(2)!"
  "Aber wenn du ihn dem König gezeigt hast, sollst du ihn sofort zurückbringen!"
  "But when you have shown him to the king, you shall bring him back at once!"

  Cerberus – horribile(nom) vīsū(videre)! – tria(acc) capita(acc) habēbat, et ē cervīcibus eius(m) serpentēs(nom) taetrae(nom) pendēbant(pendere-hang); centum canēs(canis acc) lātrāre crēderēs.
  Zerberus hatte – schrecklich anzusehen! – drei Köpfe, und von seinen Hälsen hingen abscheuliche Schlangen herab; man hätte glauben können, hundert Hunde bellten.
  Cerberus – horrible to see! – had three heads, and hideous snakes hung from his necks; you would have thought that a hundred dogs were barking.

  Herculēs tamen pelle(pellis) leōnis tēctus, priusquam bēlua impetum faceret, colla(acc) eius(f) complexus est neque dīmīsit, dōnec illa(nom f) repugnāre dēsiit.
  Doch bevor das Untier angreifen konnte, umschlang Herkules, vom Fell des Löwen geschützt, seine Hälse und ließ nicht los, bis es aufhörte, Widerstand zu leisten.
  But before the beast could attack, Hercules, protected by the lion's skin, clasped its necks and did not let go until it stopped fighting back.

  Cum(cum-when) ad lūcem vēnissent, canis(canis nom) fulgōrem sōlis(sol) adeō(adeo) pertimuit, ut Herculem eius(m) paene miserēret.
  Als sie ans Licht gekommen waren, geriet der Hund vor dem Glanz der Sonne so sehr in Furcht, dass Herkules beinahe Mitleid mit ihm hatte.
  When they had come to the light, the dog became so afraid of the brightness of the sun that Hercules almost pitied him.

  Undique hominēs(nom) mōnstrum(acc) spectātum(supine) convēnēre, sed nēmō erat, quī(qui sg) accēdere audēret.
  Von allen Seiten kamen Menschen zusammen, um das Ungeheuer zu betrachten, aber es gab niemanden, der heranzutreten wagte.
  People gathered from all sides to look at the monster, but there was nobody who dared to approach.

  Eurystheum vērō(vero) statim cōnsiliī suī(suus gen n) paenituit: in dōlium profūgit et inde clāmāvit Herculem iam līberum(liber-free acc m) esse; bēluam, quam(qui) addūxisset, dēportāret!
  Eurystheus aber bereute seinen Plan sofort: Er flüchtete in ein Fass und rief von dort, Herkules sei nun frei; er solle das Untier, das er hergeführt habe, wegbringen!
  Eurystheus, however, regretted his plan at once: he fled into a large jar and shouted from there that Hercules was now free; he must take away the beast that he had brought!

  Ita Cerberus domum revēnit, neque dubium(dubius nom n) est, quīn hodiē quoque portās(porta) Plūtōnis cūstōdiat.
  So kam Zerberus nach Hause zurück, und es besteht kein Zweifel, dass er auch heute die Tore Plutos bewacht.
  So Cerberus came back home, and there is no doubt that he is guarding Pluto's gates even today.

  Forsitan Fīdus eī(dat m) invideat: quī(qui sg) enim canis(canis nom) trēs(acc f) cēnās(cena) simul edere nōlit?
  Vielleicht beneidet Fidus ihn: Denn welcher Hund möchte wohl nicht drei Mahlzeiten zugleich fressen?
  Perhaps Fidus envies him: for what dog would not like to eat three dinners at once?
questions: |
  Warum setzt Charon den Herkules über? | Why does Charon take Hercules across?
  - Pluto hat es ihm befohlen. | Pluto has ordered him to.
  + Er hat Angst vor Herkules. | He is frightened of Hercules.
  - Er hält Herkules für tot. | He thinks that Hercules is dead.

  Welche Bedingung stellt Pluto? | What condition does Pluto set?
  - Herkules muss das Löwenfell zurücklassen. | Hercules must leave the lion's skin behind.
  - Herkules muss den Hund vor der Sonne schützen. | Hercules must shield the dog from the sun.
  + Herkules muss den Hund ohne Waffen besiegen. | Hercules must defeat the dog without weapons.

  Wovor erschrickt Zerberus? | What frightens Cerberus?
  + Vor dem Licht der Sonne | The light of the sun
  - Vor dem Lärm der Menschen | The noise of the people
  - Vor dem Wasser der Styx | The water of the Styx
