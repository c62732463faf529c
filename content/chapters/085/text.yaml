title: Numa et Ēgeria | Numa und Egeria | Numa and Egeria
glosses:
  cepa:
    noun: cēpa, cēpae f.
    de: Zwiebel
    en: onion
sentences: |
  Numa(nom), secundus rēx Rōmānōrum(m), vir iūstissimus et religiōsissimus fuisse trāditur.
  Numa, der zweite König der Römer, soll ein sehr gerechter und gottesfürchtiger Mann gewesen sein.
  Numa, the second king of the Romans, is reported to have been a very just and devout man.

  Cum(cum-when) populus eī(dat m) nimis bellī cupidus vidērētur(videri), animōs ferōs cultū(cultus) deōrum mītiōrēs(acc m) facere cōnstituit(perf).
  Weil ihm das Volk allzu kriegslustig schien, beschloss er, die wilden Gemüter durch die Verehrung der Götter sanfter zu machen.
  Since the people seemed to him too eager for war, he decided to make their fierce spirits gentler through the worship of the gods.

  Itaque pontificēs(acc) creāvisse, ārās dēdicāvisse, multa(acc) sacrificia(acc) īnstituisse dīcitur.
  Deshalb soll er Oberpriester ernannt, Altäre geweiht und viele Opfer eingeführt haben.
  And so he is said to have appointed pontiffs, dedicated altars and established many sacrifices.

  Haec(acc) omnia(acc) nōn ipse invēnisse, sed ab Ēgeriā nymphā didicisse putābātur.
  Man glaubte, dass er dies alles nicht selbst erfunden, sondern von der Nymphe Egeria gelernt habe.
  He was thought not to have invented all this himself, but to have learnt it from the nymph Egeria.

  Noctū enim sōlus in lūcum īre solēbat, ubi(ubi) iuxtā fontem cum(cum-with) eā colloquēbātur.
  Nachts ging er nämlich gewöhnlich allein in einen Hain, wo er sich neben einer Quelle mit ihr unterhielt.
  For at night he used to go alone into a grove, where he would talk with her next to a spring.

  Ōlim tot fulmina(nom) dē caelō cecidērunt, ut Iuppiter urbem dēlētūrus esse vidērētur(videri).
  Einst fielen so viele Blitze vom Himmel, dass Jupiter die Stadt zerstören zu wollen schien.
  Once so many thunderbolts fell from the sky that Jupiter seemed to be about to destroy the city.

  Tum Numa ab Ēgeriā iussus est deum(acc) ipsum(acc m) vocāre(inf) et remedium(acc) petere(inf).
  Da wurde Numa von Egeria aufgefordert, den Gott selbst zu rufen und um ein Gegenmittel zu bitten.
  Then Numa was told by Egeria to call the god himself and ask for a remedy.

  Nemus(nom) sonuit, terra tremuit: Iuppiter dēscendisse et cōram rēge stetisse fertur.
  Der Wald rauschte, die Erde bebte: Jupiter soll herabgestiegen sein und vor dem König gestanden haben.
  The wood resounded and the earth shook: Jupiter is said to have come down and stood in front of the king.

  "Sī fulmina(acc) āvertere(inf) vīs(velle)", inquit, "caede(caedere) caput(acc)!" Numa(nom), quī(qui sg) hominem immolāre(inf) nōlēbat, respondit: "Caedam(fut) caput(acc) cēpae(gen)."
  "Wenn du die Blitze abwenden willst", sagte er, "schlag einen Kopf ab!" Numa, der keinen Menschen opfern wollte, antwortete: "Ich werde den Kopf einer Zwiebel abschlagen."
  "If you want to turn away the thunderbolts," he said, "cut off a head!" Numa, who did not want to sacrifice a human being, replied, "I shall cut off the head of an onion."

  "Immō hominis!" inquit deus. "Hominis capillōs dabō", inquit rēx.
  "Nein, von einem Menschen!", sagte der Gott. "Von einem Menschen werde ich die Haare geben", sagte der König.
  "No, a man's!" said the god. "I shall give a man's hair," said the king.

  "Animam poscō!" clāmāvit Iuppiter; at Numa: "Animam piscis(gen) accipiēs."
  "Ich fordere ein Leben!", rief Jupiter; doch Numa sagte: "Du wirst das Leben eines Fisches bekommen."
  "I demand a life!" shouted Jupiter; but Numa said, "You will receive the life of a fish."

  Tum deus rīsisse dīcitur: "Dignus esse vidēris(videri) colloquiō(abl) deōrum. Crās tibi dōnum(acc) caeleste(acc) mittam(fut)."
  Da soll der Gott gelacht haben: "Du scheinst eines Gesprächs mit den Göttern würdig zu sein. Morgen werde ich dir ein himmlisches Geschenk schicken."
  Then the god is said to have laughed: "You seem to be worthy of conversation with the gods. Tomorrow I shall send you a heavenly gift."

  Postrīdiē sacrificiō(abl) rīte perāctō(abl n) scūtum(nom) dē caelō cecidisse memorātur.
  Am nächsten Tag, so wird berichtet, fiel ein Schild vom Himmel, nachdem das Opfer nach heiligem Brauch vollzogen worden war.
  On the next day, when the sacrifice had been duly completed, a shield is said to have fallen from the sky.

  Quod(qui acc) nē quis(quis) auferret, Numa ūndecim alia(acc) simillima(acc) fierī(fieri) iussit; salūs enim urbis ex illō(n) scūtō(abl) pendēre(pendere-hang) putābātur.
  Damit ihn niemand wegnahm, ließ Numa elf andere, ganz ähnliche anfertigen; man glaubte nämlich, dass das Wohl der Stadt von jenem Schild abhänge.
  So that nobody would steal it, Numa had eleven others made just like it; for the safety of the city was thought to depend on that shield.
questions: |
  Warum führt Numa so viele heilige Bräuche ein? | Why does Numa introduce so many sacred customs?
  + Er will das kriegerische Volk sanfter machen. | He wants to make the warlike people gentler.
  - Er will die Götter um einen Sieg bitten. | He wants to ask the gods for a victory.
  - Er will berühmter werden als Romulus. | He wants to be more famous than Romulus.

  Was bietet Numa Jupiter an? | What does Numa offer Jupiter?
  - Einen Stier, Wein und einen Schild | A bull, wine and a shield
  - Einen Ziegenbock, Wolle und einen Vogel | A goat, wool and a bird
  + Eine Zwiebel, Haare und einen Fisch | An onion, hair and a fish

  Wie schützt Numa Jupiters Geschenk vor Dieben? | How does Numa protect Jupiter's gift from thieves?
  - Er versteckt es in Egerias Hain. | He hides it in Egeria's grove.
  + Er lässt elf Nachbildungen machen. | He has eleven copies made.
  - Er stellt elf Wächter davor auf. | He posts eleven guards in front of it.
