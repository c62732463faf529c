ubi-when: |
  Ubi(ubi-when) Fīdus vōcem Iūliae audīvit, ad portam cucurrit.
  Sobald Fidus Julias Stimme hörte, lief er zum Tor.
  As soon as Fidus heard Julia's voice, he ran to the gate.
cum-when: |
  Familia iam dormiēbat, cum(cum-when) subitō Fīdus lātrāvit.
  Die Familie schlief schon, als Fidus plötzlich bellte.
  The family was already asleep when Fidus suddenly barked.
malum-apple: |
  Dum Dāvus sub arbore dormit, mālum in caput eius cecidit.
  Während Davus unter einem Baum schlief, fiel ihm ein Apfel auf den Kopf.
  While Davus was sleeping under a tree, an apple fell on his head.
aureus: |
  Rēx ē pōculō aureō bibere solēbat.
  Der König trank gewöhnlich aus einem goldenen Becher.
  The king usually drank from a golden cup.
nuptiae: |
  Ante nūptiās ancillae vīllam flōribus ōrnāvērunt.
  Vor der Hochzeit schmückten die Sklavinnen das Landhaus mit Blumen.
  Before the wedding the slave women decorated the country house with flowers.
simulatque: |
  Simulatque magister intrāvit, discipulī tacuērunt.
  Sobald der Lehrer eintrat, schwiegen die Schüler.
  As soon as the teacher came in, the pupils fell silent.
consistere: |
  Equus subitō cōnstitit(consistere), et Quīntus in herbam cecidit.
  Das Pferd blieb plötzlich stehen, und Quintus fiel ins Gras.
  The horse suddenly stopped, and Quintus fell onto the grass.
discordia: |
  Inter Rōmulum et Remum magna discordia(discordia) erat.
  Zwischen Romulus und Remus herrschte große Zwietracht.
  There was great discord between Romulus and Remus.
certare: |
  Lepus cum(cum-with) testūdine certāvit neque vīcit.
  Der Hase wetteiferte mit der Schildkröte und siegte nicht.
  The hare competed with the tortoise and did not win.
praemium: |
  Postquam Fīdus togam servāvit, praemium accēpit: magnum os.
  Nachdem Fidus die Toga gerettet hatte, bekam er eine Belohnung: einen großen Knochen.
  After Fidus had saved the toga, he received a reward: a big bone.
iudex: |
  Cīvēs fūrem cēpērunt et ad iūdicem trāxērunt.
  Die Bürger fassten den Dieb und schleppten ihn zum Richter.
  The citizens caught the thief and dragged him to the judge.
deligere: |
  Multī catulī aderant, sed Iūlia Fīdum dēlēgit.
  Viele Welpen waren da, aber Julia wählte Fidus aus.
  Many puppies were there, but Julia chose Fidus.
dignus: |
  Cēna tua, coque, rēge digna erat!
  Dein Essen, Koch, war eines Königs würdig!
  Your dinner, cook, was worthy of a king!
primum: |
  Mārcus prīmum(primum) sē lāvit, deinde in aquā frīgidā natāvit.
  Marcus wusch sich zuerst, dann schwamm er im kalten Wasser.
  First Marcus washed, then he swam in the cold water.
oratio: |
  Dum senātor ōrātiōnem longam habet, multī cīvēs discessērunt.
  Während der Senator eine lange Rede hielt, gingen viele Bürger weg.
  While the senator was making a long speech, many citizens left.
potestas: |
  In familiā Rōmānā magna erat potestās patris.
  In der römischen Familie war die Macht des Vaters groß.
  In a Roman family the father's power was great.
sapientia: |
  Rōmānī Minervam, deam sapientiae, colēbant.
  Die Römer verehrten Minerva, die Göttin der Weisheit.
  The Romans used to worship Minerva, the goddess of wisdom.
divitiae: |
  Mercātor magnās dīvitiās habēbat, sed eās in marī āmīsit.
  Der Kaufmann besaß großen Reichtum, aber er verlor ihn auf dem Meer.
  The merchant had great riches, but he lost them at sea.
coniunx: |
  Iūnō, coniūnx Iovis, rēgīna deōrum erat.
  Juno, Jupiters Ehefrau, war die Königin der Götter.
  Juno, Jupiter's wife, was the queen of the gods.
iudicare: |
  Prīmum(primum) audī, deinde iūdicā!
  Hör zuerst zu, dann urteile!
  First listen, then judge!
iudicium: |
  Cūnctī tacēbant et iūdicium rēgis exspectābant.
  Alle schwiegen und warteten auf das Urteil des Königs.
  All were silent and were waiting for the king's judgement.
sententia: |
  Pater, ubi(ubi-when) lacrimās fīliae vīdit, sententiam mūtāvit.
  Sobald der Vater die Tränen seiner Tochter sah, änderte er seine Meinung.
  As soon as the father saw his daughter's tears, he changed his opinion.
probare: |
  Puerī nocte natāre cupiēbant, sed māter cōnsilium nōn probāvit.
  Die Jungen wollten nachts schwimmen, aber die Mutter hieß den Plan nicht gut.
  The boys wanted to swim at night, but their mother did not approve of the plan.
committere: |
  Fīdus scelus commīsit: cēnam dominī ēdit!
  Fidus hat ein Verbrechen begangen: Er hat das Abendessen seines Herrn gefressen!
  Fidus has committed a crime: he has eaten his master's dinner!
tunc: |
  Rōmulus prīmus rēx fuit; tunc Rōma parvum oppidum erat.
  Romulus war der erste König; damals war Rom eine kleine Stadt.
  Romulus was the first king; at that time Rome was a small town.
mens: |
  Graecī nōn sōlum corpus, sed etiam mentem exercēbant.
  Die Griechen trainierten nicht nur den Körper, sondern auch den Verstand.
  The Greeks used to train not only the body but also the mind.
ars: |
  Rōmānī multās artēs ā Graecīs didicērunt.
  Die Römer lernten viele Künste von den Griechen.
  The Romans learnt many arts from the Greeks.
ingenium: |
  Magister ingenium Claudiae saepe laudābat.
  Der Lehrer lobte oft Claudias Begabung.
  The teacher often used to praise Claudia's talent.
efficere: |
  Mārcus lacrimīs nihil effēcit: pater equum nōn ēmit.
  Marcus bewirkte mit seinen Tränen nichts: Der Vater kaufte das Pferd nicht.
  Marcus achieved nothing with his tears: his father did not buy the horse.
ultimus: |
  Rōmānī ultimum rēgem ex urbe pepulērunt, quod superbus erat.
  Die Römer vertrieben den letzten König aus der Stadt, weil er hochmütig war.
  The Romans drove the last king out of the city because he was arrogant.
