title: Ēnsis Dāmoclis | Das Schwert des Damokles | The sword of Damocles
glosses:
  saeta:
    noun: saeta, saetae f.
    de: Pferdehaar, Borste
    en: horsehair, bristle
sentences: |
  Dionȳsius tyrannus, quī(nom sg) urbe Syrācūsīs(abl) potītus erat, dīvitiīs(abl) abundābat, sed nēminī crēdēbat.
  Der Tyrann Dionysius, der sich der Stadt Syrakus bemächtigt hatte, besaß Reichtum im Überfluss, traute aber niemandem.
  The tyrant Dionysius, who had gained control of the city of Syracuse, had riches in abundance, but trusted nobody.

  Quotiēns ē rēgiā(regia) ēgrediēbātur, cūstōdēs(nom) armātī(armatus nom) eum sequēbantur.
  Sooft er aus dem Palast ging, folgten ihm bewaffnete Wächter.
  Whenever he went out of the palace, armed guards followed him.

  Dāmoclēs(nom) autem, ūnus ē comitibus eius(m), semper cum(cum-with) admīrātiōne dē opibus tyrannī(gen) loquēbātur: "Nēmō umquam fēlīcior(nom m) nātus(nasci) est!"
  Damokles aber, einer von seinen Begleitern, sprach immer mit Bewunderung vom Reichtum des Tyrannen: "Nie ist ein glücklicherer Mensch geboren worden!"
  But Damocles, one of his companions, always spoke with admiration of the tyrant's wealth: "No happier man has ever been born!"

  Cui(qui m) Dionȳsius "Experīre igitur vītam meam", inquit, "et ūnum(acc m) diem omnibus(abl n) bonīs(bonum abl) meīs(abl n) fruere!"
  Zu ihm sagte Dionysius: "Dann erprobe mein Leben und genieße einen Tag lang alle meine Güter!"
  Dionysius said to him, "Then try my life, and enjoy all my possessions for one day!"

  Tum eum in lectō(lectus) aureō(abl m) accumbere et pōculīs(abl) pretiōsissimīs(abl n) ūtī passus(pati) est.
  Dann ließ er ihn auf einem goldenen Sofa Platz nehmen und die kostbarsten Becher benutzen.
  Then he allowed him to recline on a golden couch and to use the most precious cups.

  Ministrī(nom) dīligenter officiīs(abl) fungēbantur; Dāmoclēs(nom) cibīs(abl) optimīs(abl m) vēscēbātur et sē(acc sg) beātissimum(acc m) esse arbitrābātur.
  Die Diener erfüllten sorgfältig ihre Pflichten; Damokles aß die besten Speisen und glaubte, überglücklich zu sein.
  The attendants were carefully performing their duties; Damocles was eating the best food and thought that he was supremely happy.

  Sed forte(forte) oculōs sustulit: suprā caput(acc) eius(m) ēnsis(nom) ex ūnā(unus) saetā pendēbat!
  Doch zufällig hob er die Augen: Über seinem Kopf hing ein Schwert an einem einzigen Pferdehaar!
  But by chance he raised his eyes: above his head a sword was hanging by a single horsehair!

  Statim et vīnī et epulārum oblītus est; pallidus vix manum movēre audēbat.
  Sofort vergaß er sowohl den Wein als auch das Festmahl; er war bleich und wagte kaum, die Hand zu bewegen.
  At once he forgot both the wine and the feast; he was pale and hardly dared to move his hand.

  "Cūr nōn loqueris?" rogāvit Dionȳsius. "Num cēna(cena nom) mala(malus nom f) est?"
  "Warum sprichst du nicht?", fragte Dionysius. "Ist das Essen etwa schlecht?"
  "Why are you not talking?" asked Dionysius. "Surely the dinner is not bad?"

  "Dē cēnā(cena) nōn queror", respondit(perf) ille. "Nōlī īrāscī, sed patere mē(acc) abīre! Sī ēnsis(nom) ceciderit(futp), moriar(fut)."
  "Über das Essen beklage ich mich nicht", antwortete jener. "Werde nicht zornig, aber lass mich gehen! Wenn das Schwert fällt, werde ich sterben."
  "I am not complaining about the dinner," he replied. "Do not be angry, but allow me to leave! If the sword falls, I shall die."

  Tum tyrannus: "Tū ūnam hōram timuistī; mihi tāle(nom) perīculum(nom) semper imminet."
  Darauf der Tyrann: "Du hast dich eine Stunde lang gefürchtet; mir droht eine solche Gefahr immer."
  Then the tyrant said, "You have been afraid for one hour; such a danger hangs over me all the time."

  Dāmoclēs(nom) prōtinus domum profectus(proficisci) est neque umquam posteā tyrannō(dat) invīdit.
  Damokles brach sogleich nach Hause auf und beneidete den Tyrannen danach nie mehr.
  Damocles set out for home immediately, and never envied the tyrant again.
questions: |
  Was bietet Dionysius dem Damokles an? | What does Dionysius offer Damocles?
  - Ein Jahr lang seine Wache zu führen | To lead his guards for one year
  + Einen Tag lang wie er zu leben | To live as he does for one day
  - Einen goldenen Becher zu behalten | To keep one of his golden cups

  Worum bittet Damokles beim Essen? | What does Damocles ask for during the meal?
  - Das Schwert abzunehmen | To have the sword taken down
  - Andere Speisen zu bringen | To have different food brought
  + Weggehen zu dürfen | To be allowed to leave

  Was will der Tyrann ihm zeigen? | What does the tyrant want to show him?
  + Dass er selbst immer in Gefahr lebt | That he himself always lives in danger
  - Dass er jeden Schmeichler bestraft | That he punishes every flatterer
  - Dass er sich vor nichts fürchtet | That he is afraid of nothing at all
