title: Vās Pandōrae | Das Gefäß der Pandora | Pandora's jar
sentences: |
  Iuppiter īrātus erat, quod(quod-because) Promētheus ignem dē caelō(abl) abstulerat hominibusque(dat) dederat.
  Jupiter war zornig, weil Prometheus das Feuer vom Himmel geraubt und den Menschen gegeben hatte.
  Jupiter was angry because Prometheus had carried off fire from heaven and given it to mankind.

  "Nēmō maiestātem meam impūne laedit", inquit. "Hominēs(nom) prō igne malum(malum-evil acc) accipiant!"
  "Niemand verletzt ungestraft meine Hoheit", sagte er. "Die Menschen sollen für das Feuer ein Übel bekommen!"
  "Nobody offends my majesty without punishment," he said. "Let mankind receive an evil in return for the fire!"

  Itaque Vulcānus ē terrā et aquā virginem fīnxit, cui(qui f) Venus pulchritūdinem īnsignem(f), Mercurius animum cūriōsum(acc m) dedit.
  Deshalb formte Vulkan aus Erde und Wasser eine junge Frau, der Venus auffallende Schönheit und Merkur einen neugierigen Sinn gab.
  So out of earth and water Vulcan shaped a young woman, to whom Venus gave remarkable beauty and Mercury a curious mind.

  Hanc deī(nom) Pandōram appellāvērunt et ad Epimētheum, frātrem Promētheī(gen), mīsērunt.
  Die Götter nannten sie Pandora und schickten sie zu Epimetheus, dem Bruder des Prometheus.
  The gods called her Pandora and sent her to Epimetheus, the brother of Prometheus.

  Virginī abeuntī(dat f) Iuppiter vās(acc) dīligenter opertum(acc n) trādidit: "Hoc(acc) tēcum fer, sed nē aperueris(subj), nē īnspexeris(subj)!"
  Als die junge Frau wegging, übergab Jupiter ihr ein sorgfältig verschlossenes Gefäß: "Nimm es mit, aber öffne es nicht, schau nicht hinein!"
  As the young woman was leaving, Jupiter handed her a carefully covered jar: "Take this with you, but do not open it, do not look inside!"

  Promētheus frātrem saepe admonuerat: "Nē Iovī crēdideris(subj)! Nūllum(acc n) dōnum(acc) ab illō(m) accēperis(subj)!"
  Prometheus hatte seinen Bruder oft ermahnt: "Vertraue Jupiter nicht! Nimm kein Geschenk von ihm an!"
  Prometheus had often warned his brother: "Do not trust Jupiter! Accept no gift from him!"

  Epimētheus tamen, simulatque Pandōram vīdit, libēns(nom m) eam(is) in mātrimōnium(acc) dūxit.
  Doch sobald Epimetheus Pandora sah, nahm er sie gern zur Frau.
  Yet as soon as Epimetheus saw Pandora, he gladly married her.

  Illa(nom f) autem cotīdiē vās(acc) spectābat et sēcum(sg) cōgitābat: "Quid(nom) inest? Utinam deī(nom) mihi gemmās dōnāverint(subj)!"
  Sie aber betrachtete jeden Tag das Gefäß und dachte bei sich: "Was ist darin? Hoffentlich haben mir die Götter Edelsteine geschenkt!"
  But every day she looked at the jar and thought to herself, "What is inside? I hope the gods have given me jewels!"

  Tandem, dum marītus abest, vās(acc) aperuit.
  Schließlich öffnete sie das Gefäß, während ihr Mann fort war.
  At last, while her husband was away, she opened the jar.

  Continuō morbī(nom) et pestēs(nom), lūctus et miseria ērūpērunt et per omnēs(acc f) terrās volāvērunt.
  Sofort brachen Krankheiten und Seuchen, Trauer und Elend hervor und flogen durch alle Länder.
  Immediately diseases and plagues, grief and misery burst out and flew through all the lands.

  "Vae mihi!" clāmāvit Pandōra. "Quanta(acc) mala(malum-evil acc) ēmīsī!" Vās(acc) celeriter operuit, sed sērō.
  "Wehe mir!", rief Pandora. "Was für große Übel habe ich hinausgelassen!" Schnell deckte sie das Gefäß zu, aber zu spät.
  "Woe is me!" cried Pandora. "What great evils I have let out!" She quickly covered the jar, but too late.

  Tum vōcem īnfirmam audīvit: "Nē flēveris(subj)! Nē dēspērāveris(subj)! Ego in vāse remānsī."
  Da hörte sie eine schwache Stimme: "Weine nicht! Verzweifle nicht! Ich bin im Gefäß zurückgeblieben."
  Then she heard a weak voice: "Do not weep! Do not despair! I have stayed behind in the jar."

  "Spēs(nom sg) sum, neque umquam hominēs(acc) dēseram(fut)."
  "Ich bin die Hoffnung, und ich werde die Menschen niemals verlassen."
  "I am Hope, and I shall never abandon mankind."

  Ex illō(m) diē multa(nom n) mala(malum-evil nom) mortālēs(acc m) vexant, sed spēs(nom sg) apud eōs manet.
  Seit jenem Tag quälen viele Übel die Sterblichen, aber die Hoffnung bleibt bei ihnen.
  Since that day many evils have troubled mortals, but hope remains with them.
questions: |
  Wovor hatte Prometheus seinen Bruder gewarnt? | What had Prometheus warned his brother not to do?
  - Den Menschen das Feuer zu zeigen | Show the fire to mankind
  - Pandora im Haus allein zu lassen | Leave Pandora alone at home
  + Ein Geschenk Jupiters anzunehmen | Accept a gift from Jupiter

  Was hofft Pandora in dem Gefäß zu finden? | What does Pandora hope to find in the jar?
  + Edelsteine | Jewels
  - Goldmünzen | Gold coins
  - Honig | Honey

  Von wem hat Pandora ihre Neugier? | Who gave Pandora her curiosity?
  - Von Venus | Venus
  + Von Merkur | Mercury
  - Von Vulkan | Vulcan
