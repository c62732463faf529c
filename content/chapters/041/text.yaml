title: Via mūnītur | Eine Straße wird gebaut | A road is being built
laterWords: [fodere]
glosses:
  malleus:
    noun: malleus, malleī m.
    de: Hammer
    en: hammer
sentences: |
  Mārcus et Iūlia cum(cum-with) patre carrō(abl) ad propinquōs vehuntur; Fīdus inter onera(acc) dormit.
  Marcus und Julia fahren mit ihrem Vater im Wagen zu Verwandten; Fidus schläft zwischen den Lasten.
  Marcus and Julia are riding in a cart with their father to their relatives; Fidus is asleep among the loads.

  Subitō equī(nom) cōnsistunt, nam prope Caudium(acc) via ā multīs(abl m) fabrīs(abl) mūnītur.
  Plötzlich bleiben die Pferde stehen, denn bei Caudium wird von vielen Handwerkern eine Straße gebaut.
  Suddenly the horses stop, for near Caudium a road is being built by many workmen.

  "Cūr retinēmur?" rogat Mārcus. "Quid(nom) hīc agitur?"
  "Warum werden wir aufgehalten?", fragt Marcus. "Was wird hier gemacht?"
  "Why are we being held up?" asks Marcus. "What is being done here?"

  Ūnus ē fabrīs(abl) līberīs(liberi dat) opus(acc) mōnstrat: "Prīmum(primum) fossa(fossa) lāta(nom f) et rēcta(nom f) dūcitur."
  Einer der Handwerker zeigt den Kindern die Arbeit: "Zuerst wird ein breiter und gerader Graben gezogen."
  One of the workmen shows the children the work: "First a wide, straight trench is made."

  "Deinde in fossā(fossa) saxa(nom) pōnuntur; tum adduntur parvī(nom) lapidēs(nom), quī(qui nom pl) arēnā miscentur."
  "Darauf werden Felsbrocken in den Graben gelegt; dann werden kleine Steine hinzugefügt, die mit Sand gemischt werden."
  "Next, rocks are laid in the trench; then small stones are added, which are mixed with sand."

  "Dēnique via magnīs(abl m) lapidibus(abl) sternitur; ita firma(nom f) est neque pondere carrōrum frangitur."
  "Zuletzt wird die Straße mit großen Steinen gepflastert; so ist sie fest und wird vom Gewicht der Karren nicht zerbrochen."
  "Finally the road is paved with large stones; in this way it is firm and is not broken by the weight of the carts."

  "Hodiē autem opus(acc) perficere nōn possum: malleus meus ab omnibus(abl m) quaeritur, sed nōn reperītur."
  "Heute aber kann ich die Arbeit nicht vollenden: Mein Hammer wird von allen gesucht, aber nicht gefunden."
  "But today I cannot complete the work: my hammer is being looked for by everyone, but is nowhere to be found."

  Dum faber haec(acc) nārrat, Fīdus vōcibus(abl) excitātur, dē carrō(abl) dēscendit(pres), in arēnā fodere incipit.
  Während der Handwerker dies erzählt, wird Fidus von den Stimmen geweckt, steigt vom Wagen und beginnt im Sand zu graben.
  While the workman is telling them this, Fidus is woken by the voices, gets down from the cart and begins to dig in the sand.

  "Fīde, vocāris!" clāmat Iūlia. "Cūr nōn pārēs? Iam tōtus ferē arēnā tegeris!"
  "Fidus, du wirst gerufen!", schreit Julia. "Warum gehorchst du nicht? Du wirst ja schon fast ganz von Sand bedeckt!"
  "Fidus, you are being called!" shouts Julia. "Why don't you obey? You are already getting almost completely covered with sand!"

  At catulus nōn dēsinit; et ecce, malleus ex arēnā trahitur!
  Doch der Welpe hört nicht auf; und siehe da, der Hammer wird aus dem Sand gezogen!
  But the puppy does not stop; and look, the hammer is being dragged out of the sand!

  Faber gaudet: "Vērē ūtilis(nom m) es(ind), catule! Ā puellā reprehenderis(pres), sed ā mē(abl) laudāris."
  Der Handwerker freut sich: "Du bist wirklich nützlich, Hündchen! Von dem Mädchen wirst du getadelt, aber von mir wirst du gelobt."
  The workman is delighted: "You are truly useful, puppy! You are scolded by the girl, but you are praised by me."

  Tum cāseum suum(acc m) dīvidit, et magna(nom f) pars Fīdō(dat) datur.
  Dann teilt er seinen Käse, und ein großes Stück wird Fidus gegeben.
  Then he divides his cheese, and a large part is given to Fidus.

  Vesperī(loc) opus(nom) perficitur, et viātōrēs(nom) nostrī(noster nom) prīmī(nom) novā viā vehuntur.
  Am Abend wird die Arbeit vollendet, und unsere Reisenden fahren als Erste auf der neuen Straße.
  In the evening the work is completed, and our travellers are the first to ride along the new road.
questions: |
  Was kommt als Erstes in den Graben? | What goes into the trench first?
  - Feiner Sand | Fine sand
  + Felsbrocken | Rocks
  - Holzbalken | Wooden beams

  Warum kann der Handwerker nicht weiterarbeiten? | Why can the workman not get on with his work?
  + Sein Werkzeug ist verschwunden | His tool has disappeared
  - Die Steine sind ausgegangen | The stones have run out
  - Sein Karren ist zerbrochen | His cart has broken

  Wie verhält sich Julia, als Fidus gräbt? | What does Julia do when Fidus digs?
  - Sie lobt ihn für seine Hilfe | She praises him for his help
  - Sie lockt ihn mit einem Stück Käse | She tempts him with a piece of cheese
  + Sie schimpft, weil er nicht gehorcht | She scolds him for not obeying
