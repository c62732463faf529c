title: Herculēs et Hydra | Herkules und die Hydra | Hercules and the Hydra
glosses:
  abscidere:
    verb: abscīdere, abscīdō, abscīdī, abscīsum
    de: abschlagen, abhauen
    en: cut off
  cancer:
    noun: cancer, cancrī m.
    de: Krebs
    en: crab
sentences: |
  In palūde prope Lernam sitā(situs) Hydra habitābat, mōnstrum(nom) multō(multo) maius(nom) et peius(nom) quam(quam) cēterae serpentēs(nom).
  In einem bei Lerna gelegenen Sumpf hauste die Hydra, ein Ungeheuer, viel größer und schlimmer als die übrigen Schlangen.
  In a marsh situated near Lerna lived the Hydra, a monster much bigger and worse than all other snakes.

  Novem capita(acc) habēbat, quōrum(qui n) ūnum(nom) immortāle(nom) erat; colōnīs(dat) pecora(acc) auferēbat, neque ūllum(nom) venēnum(nom) sanguine eius(f) ācrius(nom) erat.
  Sie hatte neun Köpfe, von denen einer unsterblich war; den Bauern raubte sie das Vieh, und kein Gift war schärfer als ihr Blut.
  She had nine heads, one of which was immortal; she used to carry off the farmers' cattle, and no poison was fiercer than her blood.

  Itaque rēx Eurystheus Herculem, virum omnium(m) fortissimum(acc m), Hydram interficere iussit.
  Deshalb befahl König Eurystheus Herkules, dem tapfersten Mann von allen, die Hydra zu töten.
  So King Eurystheus ordered Hercules, the bravest man of all, to kill the Hydra.

  Ille cum(cum-with) Iolāō, frātris fīliō(abl), quam(quam) celerrimē eō(eo) sē(acc sg) contulit et mōnstrum(acc) sagittīs(abl) ārdentibus(abl f) ē spēluncā expulit.
  Dieser begab sich mit Iolaos, dem Sohn seines Bruders, möglichst schnell dorthin und trieb das Ungeheuer mit brennenden Pfeilen aus seiner Höhle.
  He made his way there as quickly as possible with Iolaus, his brother's son, and drove the monster out of its cave with burning arrows.

  Deinde propius accessit et proximum(acc n) caput(acc) gladiō(abl) abscīdit(perf); sed ex eōdem(n) vulnere statim duo(nom n) nova(nom n) crēvērunt(crescere).
  Dann trat er näher heran und schlug den nächsten Kopf mit dem Schwert ab; doch aus derselben Wunde wuchsen sofort zwei neue.
  Then he went closer and cut off the nearest head with his sword; but from the same wound two new ones grew at once.

  Quantō(quanto) vehementius(adv) pugnābat, tantō(tanto) plūra(nom) capita(nom) eum urgēbant: alia(nom n) manūs(acc), alia(nom n) collum(acc) petēbant.
  Je heftiger er kämpfte, desto mehr Köpfe bedrängten ihn: Die einen griffen seine Hände an, die anderen seinen Hals.
  The more violently he fought, the more heads pressed upon him: some attacked his hands, others his neck.

  Iūnō ipsa(nom f), quae(qui nom sg f) Herculī īnfēstissima(nom f) erat, cancrum grandem(m) mīsit, quī(qui nom sg) alterum(acc m) pedem eius(m) momordit.
  Juno selbst, die Herkules äußerst feindlich gesinnt war, schickte einen großen Krebs, der ihn in den einen Fuß biss.
  Juno herself, who was extremely hostile to Hercules, sent a large crab, which bit one of his feet.

  Cancrō(abl) occīsō(abl m) Herculēs "Vīribus(abl) sōlīs(abl f)", inquit, "nihil(acc) prōficiō; melius(melior acc) cōnsilium(acc) capere dēbeō. Fer auxilium(acc), Iolāe! Affer facēs(acc)!"
  Nachdem er den Krebs getötet hatte, sagte Herkules: "Mit Kraft allein erreiche ich nichts; ich muss einen besseren Plan fassen. Hilf mir, Iolaos! Bring Fackeln herbei!"
  When he had killed the crab, Hercules said, "I am achieving nothing by strength alone; I must make a better plan. Help me, Iolaus! Bring torches!"

  Iolāus sine(sine) ūllā morā rāmōs ārdentēs(acc m) ē silvā attulit.
  Ohne jedes Zögern brachte Iolaos brennende Äste aus dem Wald herbei.
  Without any delay Iolaus brought burning branches from the wood.

  Iam alter capita(acc) abscīdēbat, alter vulnera(acc) ūrēbat; neque ūllum(nom) caput(nom) amplius renovātum est.
  Nun schlug der eine die Köpfe ab, der andere brannte die Wunden aus; und kein Kopf erneuerte sich mehr.
  Now one of them cut off the heads while the other burnt the wounds, and no head was renewed any more.

  Postrēmō caput(nom) immortāle(nom) restābat, quod(qui acc) Herculēs abscīdit(perf) et sub saxō gravissimō(abl n) sepelīvit.
  Zuletzt war der unsterbliche Kopf übrig, den Herkules abschlug und unter einem sehr schweren Felsblock begrub.
  Finally there remained the immortal head, which Hercules cut off and buried under a very heavy rock.

  Tum sagittās in ipsō(m) Hydrae(gen) sanguine mersit: ita tēla(acc) multō(multo) terribiliōra(acc) domum rettulit.
  Dann tauchte er seine Pfeile in das Blut der Hydra selbst: So brachte er viel schrecklichere Geschosse nach Hause zurück.
  Then he dipped his arrows in the Hydra's very blood, and so he brought back home far more terrible weapons.

  Eurystheus tamen minimē contentus(contentus) erat: "Istum labōrem nōn numerābō, nam Iolāus tē(acc) adiūvit."
  Eurystheus war trotzdem keineswegs zufrieden: "Diese Arbeit da werde ich nicht zählen, denn Iolaos hat dir geholfen."
  Eurystheus, however, was not at all satisfied: "I shall not count that labour of yours, for Iolaus helped you."

  At colōnī(nom) ambōs summīs(abl f) laudibus(abl) extulērunt, quod(quod-because) iam sine(sine) ūllō(m) metū vīvere poterant.
  Die Bauern aber priesen beide mit höchstem Lob, weil sie nun ohne jede Furcht leben konnten.
  But the farmers extolled them both with the highest praise, because they could now live without any fear.
questions: |
  Wie holt Herkules die Hydra aus ihrer Höhle? | How does Hercules get the Hydra out of her cave?
  - Mit lautem Geschrei | With loud shouting
  + Mit brennenden Pfeilen | With burning arrows
  - Mit schweren Steinen | With heavy stones

  Wie hilft Iolaos im Kampf? | How does Iolaus help in the fight?
  - Er tötet den großen Krebs. | He kills the large crab.
  - Er begräbt den letzten Kopf. | He buries the last head.
  + Er holt Feuer für die Wunden. | He fetches fire for the wounds.

  Warum will Eurystheus die Arbeit nicht zählen? | Why does Eurystheus refuse to count the labour?
  + Herkules hat sie nicht allein geschafft. | Hercules did not manage it alone.
  - Ein Kopf der Hydra ist noch am Leben. | One of the Hydra's heads is still alive.
  - Herkules hat vergiftete Pfeile benutzt. | Hercules used poisoned arrows.
