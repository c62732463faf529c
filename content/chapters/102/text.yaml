title: Epistula dē Vesuviō | Ein Brief über den Vesuv (nach Plinius) | A letter about Vesuvius (after Pliny)
glosses:
  sulpur:
    noun: sulpur, sulpuris n.; singularOnly
    de: Schwefel
    en: sulphur
sentences: |
  Plīnius Tacitō(dat) amīcō(dat) salūtem(salus) plūrimam dīcit.
  Plinius grüßt seinen Freund Tacitus ganz herzlich.
  Pliny sends warmest greetings to his friend Tacitus.

  Quoniam litterīs(abl) hesternīs(abl f) flāgitāvistī, ut dē postrēmō(postremus n) avunculī(gen) itinere nārrārem, stilum maestus sūmō.
  Da du in deinem gestrigen Brief dringend verlangt hast, dass ich von der letzten Fahrt meines Onkels erzähle, greife ich traurig zum Griffel.
  Since you demanded in yesterday's letter that I should tell you about my uncle's last journey, I sadly take up my pen.

  Ante diem nōnum(acc m) Kalendās Septembrēs(acc f) Mīsēnī(loc) erāmus, ubi(ubi) ille classī(dat) praeerat, cum(cum-when) māter nūbem arborī similem(f) ē Vesuviō surgentem(f) mōnstrāvit.
  Am 24. August waren wir in Misenum, wo er die Flotte befehligte, als meine Mutter auf eine Wolke zeigte, die einem Baum glich und aus dem Vesuv aufstieg.
  On 24 August we were at Misenum, where he was in command of the fleet, when my mother pointed out a cloud like a tree rising from Vesuvius.

  Avunculus, vir ērudītissimus, prīmō(primo) rem tantum(tantum) īnspicere volēbat; sed tabellīs(abl) amīcae(gen) auxilium(acc) ōrantis(f) acceptīs(abl f) nāvēs(acc) parārī iussit, ut hominēs(acc) servāret.
  Mein Onkel, ein hochgebildeter Mann, wollte sich die Sache zuerst nur ansehen; als er aber den Brief einer Freundin erhalten hatte, die um Hilfe bat, ließ er Schiffe bereit machen, um Menschen zu retten.
  At first my uncle, a very learned man, only wanted to examine the thing; but when he had received a letter from a friend begging for help, he ordered ships to be made ready so that he could save people.

  Quamquam cinis dēnsus lapidēsque(nom) ātrī(nom) dē caelō cadēbant, cursum(cursus) Stabiās ad Pompōniānum dīrēxit.
  Obwohl dichte Asche und schwarze Steine vom Himmel fielen, nahm er Kurs auf Stabiae, zu Pomponianus.
  Although thick ash and black stones were falling from the sky, he set his course for Pomponianus at Stabiae.

  Ibi, nē amīcī(gen) metum augēret, hilaris(nom m) cēnāvit, recubuit, etiam dormīvit.
  Um die Angst des Freundes nicht zu vergrößern, speiste er dort heiter, legte sich hin und schlief sogar.
  There, so as not to increase his friend's fear, he dined cheerfully, lay down and even slept.

  Noctū autem tēcta(tectum nom) tantō(tantus abl m) fragōre quatiēbantur, ut omnēs(nom m), veritī(nom), nē parietēs(nom) collāberentur, ad lītus fugerent.
  In der Nacht aber wurden die Häuser mit solchem Krachen erschüttert, dass alle aus Furcht, die Wände könnten einstürzen, zum Strand flohen.
  But in the night the buildings were shaken with such a din that everyone, fearing that the walls would collapse, fled to the shore.

  Frūstrā: mare(nom) saeviēbat, neque sōl māne cālīginem vincere poterat.
  Vergeblich: Das Meer tobte, und die Sonne konnte am Morgen die Finsternis nicht besiegen.
  It was in vain: the sea was raging, and in the morning the sun could not overcome the darkness.

  Aliī(nom) deōs invocābant, aliī(nom) odōre sulpuris territī(nom) abscēdēbant.
  Die einen riefen die Götter an, die anderen entfernten sich, erschreckt vom Geruch des Schwefels.
  Some were calling upon the gods, while others, frightened by the smell of sulphur, were moving away.

  Ille, quī(qui sg) semper aegrē spīrābat, fūmum diūtius ferre nōn potuit et inter manūs(acc) servōrum collāpsus est.
  Er, der schon immer mühsam atmete, konnte den Rauch nicht länger ertragen und brach in den Armen seiner Sklaven zusammen.
  He, who always breathed with difficulty, could bear the smoke no longer and collapsed in the arms of his slaves.

  Tertiō(abl m) diē eum in arēnā invēnērunt immōtum(acc m), sine(sine) vulnere: dormīre eum crēderēs(subj).
  Am dritten Tag fand man ihn im Sand, reglos und ohne Wunde: Man hätte glauben können, er schlafe.
  On the third day they found him on the sand, motionless and without a wound: you would have thought that he was asleep.

  Ego cum(cum-with) mātre domī mānseram, ut legerem; ita librīs(dat) fortasse vītam dēbeō.
  Ich war mit meiner Mutter zu Hause geblieben, um zu lesen; so verdanke ich vielleicht den Büchern mein Leben.
  I had stayed at home with my mother in order to read; so perhaps I owe my life to books.

  Haec(acc) tibi mediā nocte scrībēbam, et iam charta mē(acc) dēficiēbat.
  Ich schreibe dir dies mitten in der Nacht, und schon geht mir das Papier aus.
  I am writing this to you in the middle of the night, and I am now running out of paper.

  Cūrā(curare) valētūdinem! Dabam Rōmae(loc) prīdiē Nōnās(nonae) Mārtiās.
  Achte auf deine Gesundheit! Geschrieben in Rom am 6. März.
  Look after your health! Written at Rome on 6 March.
questions: |
  Warum lässt der Onkel mehrere Schiffe bereit machen? | Why does the uncle have several ships made ready?
  - Er will mit seiner Familie fliehen. | He wants to escape with his family.
  - Der Kaiser hat es ihm befohlen. | The emperor has ordered him to.
  + Eine Freundin hat um Hilfe gebeten. | A friend has begged for help.

  Warum zeigt er sich in Stabiae heiter? | Why does he behave cheerfully at Stabiae?
  + Er will die Angst des Freundes nicht vergrößern. | He does not want to add to his friend's fear.
  - Er hält den Ausbruch schon für beendet. | He thinks that the eruption is already over.
  - Er hat alle Bewohner in Sicherheit gebracht. | He has brought all the inhabitants to safety.

  Welches Datum steht am Ende des Briefes? | What date is given at the end of the letter?
  - Der 4. März | 4 March
  + Der 6. März | 6 March
  - Der 14. März | 14 March
