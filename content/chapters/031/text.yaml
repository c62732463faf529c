title: Aenēās Trōiā abit | Aeneas verlässt Troja | Aeneas leaves Troy
sentences: |
  Trōia iam ārdēbat, sed Aenēās domī dormiēbat.
  Troja brannte schon, aber Aeneas schlief zu Hause.
  Troy was already burning, but Aeneas was asleep at home.

  In somnō Hectorem mortuum vīdit, quī eum monuit: "Urbs perit! Abī Trōiā et quaere novam patriam!"
  Im Schlaf sah er den toten Hektor, der ihn warnte: "Die Stadt geht zugrunde! Geh aus Troja fort und suche eine neue Heimat!"
  In his sleep he saw the dead Hector, who warned him, "The city is perishing! Go away from Troy and look for a new homeland!"

  Aenēās prīmō(primo) cum(cum-with) hostibus pugnāvit; tum domum rediit et familiam sēcum ex urbe exīre iussit.
  Aeneas kämpfte zuerst mit den Feinden; dann kehrte er nach Hause zurück und forderte seine Familie auf, mit ihm aus der Stadt zu gehen.
  At first Aeneas fought with the enemy; then he returned home and told his family to go out of the city with him.

  Quoniam Anchīsēs pater propter aetātem īre nōn poterat, Aenēās eum umerīs(abl) portāvit.
  Da sein Vater Anchises wegen seines Alters nicht gehen konnte, trug Aeneas ihn auf den Schultern.
  Since his father Anchises could not walk because of his age, Aeneas carried him on his shoulders.

  Ascanius, fīlius parvus, cum(cum-with) patre ībat; post eōs ībat Creūsa, coniūnx Aenēae(gen).
  Ascanius, der kleine Sohn, ging mit seinem Vater; hinter ihnen ging Krëusa, die Ehefrau des Aeneas.
  Ascanius, the little son, went with his father; behind them went Creusa, the wife of Aeneas.

  Per flammās effūgērunt et ad templum Cereris pervēnērunt.
  Sie entkamen durch die Flammen und gelangten zum Tempel der Ceres.
  They escaped through the flames and reached the temple of Ceres.

  Hūc etiam multī comitēs(nom) convēnērunt; iam cūnctī aderant praeter Creūsam.
  Hier kamen auch viele Gefährten zusammen; nun waren alle da außer Krëusa.
  Many companions gathered here as well; now everyone was there except Creusa.

  Aenēās iterum urbem iniit et nova perīcula(acc) subiit, sed umbram tantum(tantum) coniugis repperit.
  Aeneas ging wieder in die Stadt hinein und nahm neue Gefahren auf sich, aber er fand nur den Schatten seiner Frau.
  Aeneas went into the city again and underwent new dangers, but he found only the ghost of his wife.

  Quae(nom sg) dīxit: "Mihi tēcum īre nōn licet. Tē(acc) fātum(nom) in Italiam vocat. Abī et fīlium nostrum(noster) cūrā(curare)!"
  Diese sagte: "Ich darf nicht mit dir gehen. Dich ruft das Schicksal nach Italien. Geh fort und sorge für unseren Sohn!"
  She said, "I am not allowed to go with you. Fate is calling you to Italy. Go, and look after our son!"

  Aenēās multīs cum(cum-with) lacrimīs ad comitēs rediit, quī(nom pl) iam ad iter parātī erant.
  Unter vielen Tränen kehrte Aeneas zu den Gefährten zurück, die schon zur Reise bereit waren.
  With many tears Aeneas returned to his companions, who were already prepared for the journey.

  Trōiānī nāvēs(acc) aedificāvērunt, maria(acc) trānsiērunt, post multōs annōs Carthāginem vēnērunt.
  Die Trojaner bauten Schiffe, überquerten die Meere und kamen nach vielen Jahren nach Karthago.
  The Trojans built ships, crossed the seas and after many years came to Carthage.

  Neque tamen Carthāgine mānsērunt: inde in Italiam nāvigāvērunt ibique novam patriam invēnērunt.
  Doch sie blieben nicht in Karthago: Von dort segelten sie nach Italien und fanden da eine neue Heimat.
  Yet they did not stay in Carthage: from there they sailed to Italy, and there they found a new homeland.
questions: |
  Was tut Aeneas nach Hektors Warnung zuerst? | What does Aeneas do first after Hector's warning?
  + Er kämpft mit den Feinden. | He fights with the enemy.
  - Er läuft zu den Schiffen. | He runs to the ships.
  - Er betet in einem Tempel. | He prays in a temple.

  Wo stellt sich heraus, dass Krëusa fehlt? | Where does it turn out that Creusa is missing?
  - Im Haus des Anchises | At the house of Anchises
  - Am Strand von Karthago | On the shore of Carthage
  + Beim Tempel der Ceres | At the temple of Ceres

  Was trägt Krëusa ihrem Mann auf? | What does Creusa tell her husband to do?
  - Er soll Troja wieder aufbauen. | He is to rebuild Troy.
  + Er soll für den Sohn sorgen. | He is to look after their son.
  - Er soll in Karthago bleiben. | He is to stay in Carthage.
  - Er soll auf sie warten. | He is to wait for her.
