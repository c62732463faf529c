title: Caesar et pīrātae | Caesar und die Piraten | Caesar and the pirates
sentences: |
  Caesar(nom) adulēscēns(nom) Rhodum profectus(proficisci) est, ut magistrum quendam clārissimum(acc m) audīret et ōrātor(nom) melior(nom m) fieret(fieri).
  Caesar brach als junger Mann nach Rhodos auf, um einen sehr berühmten Lehrer zu hören und ein besserer Redner zu werden.
  As a young man Caesar set out for Rhodes, to hear a certain very famous teacher and to become a better orator.

  Sed pīrātae(nom), quī(pl) tum tōtō(abl n) marī(abl) dominābantur, nāvem aggressī(nom) eum cēpērunt.
  Doch die Piraten, die damals auf dem ganzen Meer herrschten, griffen das Schiff an und nahmen ihn gefangen.
  But the pirates, who at that time ruled over the whole sea, attacked the ship and captured him.

  Quī(pl) cum(cum-when) vīgintī talenta(acc) poscerent, Caesar(nom) rīsit: "Adeōne(adeo) vīlis(nom m) sum? Nescītis, quem(quis) cēperītis(subj); quīnquāgintā vōbīs(dat) polliceor!"
  Als sie zwanzig Talente forderten, lachte Caesar: "Bin ich so billig? Ihr wisst nicht, wen ihr gefangen habt; ich verspreche euch fünfzig!"
  When they demanded twenty talents, Caesar laughed: "Am I so cheap? You do not know whom you have captured; I promise you fifty!"

  Comitēs(acc) in urbēs vīcīnās mīsit, ut pecūniam colligerent; ipse cum(cum-with) medicō et duōbus(abl m) servīs(servus abl) quadrāgintā ferē(fere) diēs(acc) apud praedōnēs morātus est.
  Seine Begleiter schickte er in die benachbarten Städte, damit sie das Geld sammelten; er selbst blieb mit einem Arzt und zwei Sklaven fast vierzig Tage bei den Räubern.
  He sent his companions to the neighbouring cities to collect the money; he himself stayed among the robbers with a doctor and two slaves for almost forty days.

  Neque quemquam eōrum(m) verēbātur: quotiēns dormīre volēbat, eōs tacēre iubēbat.
  Und er fürchtete keinen von ihnen: Sooft er schlafen wollte, befahl er ihnen zu schweigen.
  Nor did he fear any of them: whenever he wanted to sleep, he ordered them to be quiet.

  Carmina(acc) quoque compōnēbat et, quidquid(acc) scrīpserat, pīrātīs(dat) recitābat.
  Er verfasste auch Gedichte und las den Piraten alles vor, was er geschrieben hatte.
  He also composed poems, and read aloud to the pirates whatever he had written.

  Quīcumque(sg) versūs(versus acc) nōn admīrābātur, ā Caesare barbarus nōminābātur.
  Jeder, der die Verse nicht bewunderte, wurde von Caesar Barbar genannt.
  Whoever did not admire the verses was called a barbarian by Caesar.

  Etiam minārī ausus est: "Aliquandō revertar(fut), et suam quisque poenam patiētur!"
  Er wagte sogar zu drohen: "Eines Tages werde ich zurückkehren, und jeder wird seine Strafe erleiden!"
  He even dared to threaten them: "One day I shall return, and each one will suffer his punishment!"

  Illī(nom) autem, minās iocum esse ratī(reri nom), captīvō(abl) tam hilarī(abl m) laetābantur.
  Sie aber hielten die Drohungen für einen Scherz und freuten sich über einen so heiteren Gefangenen.
  But they, thinking that the threats were a joke, were delighted with such a cheerful prisoner.

  Tandem redēmptus Caesar(nom) nōn cūnctātus est: Mīlētī(loc) aliquot nāvēs(acc) contrāxit et eōdem(eodem) revertit.
  Als Caesar endlich losgekauft war, zögerte er nicht: In Milet zog er einige Schiffe zusammen und kehrte an denselben Ort zurück.
  Ransomed at last, Caesar did not hesitate: he assembled several ships at Miletus and returned to the same place.

  Pīrātās, quī(pl) adhūc praedā fruēbantur neque quicquam(acc) suspicābantur, oppressit et omnī(abl f) pecūniā potītus est.
  Er überwältigte die Piraten, die noch ihre Beute genossen und nichts ahnten, und bemächtigte sich des ganzen Geldes.
  He overpowered the pirates, who were still enjoying their loot and did not suspect anything, and took possession of all the money.

  Ita factum(fieri nom) est, ut cūstōdēs(nom) ipsī(nom) captīvī(nom) fierent(fieri).
  So kam es, dass die Wächter selbst zu Gefangenen wurden.
  So it happened that the guards themselves became prisoners.

  Tum dēmum intellēxērunt, quālem(m) virum cēpissent: Caesar(nom) enim omnia(acc) fēcit, quae(qui acc) minātus erat.
  Da erst begriffen sie, was für einen Mann sie gefangen hatten: Caesar tat nämlich alles, was er angedroht hatte.
  Only then did they understand what kind of man they had captured, for Caesar did everything that he had threatened.
questions: |
  Warum lacht Caesar über die Forderung der Piraten? | Why does Caesar laugh at the pirates' demand?
  - Er besitzt gar kein Geld. | He has no money at all.
  + Er findet die Summe zu niedrig. | He thinks the sum is too low.
  - Er weiß, dass Hilfe naht. | He knows that help is near.

  Wen nennt Caesar einen Barbaren? | Whom does Caesar call a barbarian?
  - Jeden, der ihn beim Schlafen stört | Anyone who disturbs his sleep
  - Jeden, der seinen Arzt bedroht | Anyone who threatens his doctor
  + Jeden, der seine Verse nicht bewundert | Anyone who does not admire his verses

  Was tut Caesar gleich nach seiner Freilassung? | What does Caesar do straight after his release?
  + Er sammelt Schiffe und kehrt zurück. | He gathers ships and comes back.
  - Er segelt zu seinem Lehrer weiter. | He sails on to his teacher.
  - Er bittet in Rom um Soldaten. | He asks for soldiers in Rome.
