ubi-when:
  conj: ubi
  de: sobald | als, wenn, sowie
  en: as soon as, when | once
cum-when:
  conj: cum
  de: als, (immer) wenn, weil (mit Konjunktiv), obwohl (mit Konjunktiv) | als plötzlich, sooft, jedes Mal wenn, nachdem, da, während
  en: when, whenever, since (with subjunctive), although (with subjunctive) | as, after, because, while, though
malum-apple:
  noun: mālum, mālī n.
  de: Apfel
  en: apple
aureus:
  adj: aureus, aurea, aureum; noComparison
  de: golden, aus Gold | vergoldet, gold
  en: golden, (made) of gold | gold, gilded
nuptiae:
  noun: nūptiae, nūptiārum f.
  de: Hochzeit | Heirat, Hochzeitsfeier, Vermählung
  en: wedding | marriage, nuptials

simulatque:
  conj: simulatque/simul atque/simulac/simul ac
  de: sobald | sowie, sobald als
  en: as soon as | once, the moment that
consistere:
  verb: cōnsistere, cōnsistō, cōnstitī; intransitive
  de: stehen bleiben, sich aufstellen, bestehen (in) | stehenbleiben, haltmachen, Halt machen, anhalten, sich hinstellen, bestehen aus
  en: stop, stand still, take up position, consist (in) | halt, come to a halt, stand, stand firm, consist of
discordia:
  noun: discordia, discordiae f.
  de: Zwietracht, Streit | Uneinigkeit, Zwist, Unfrieden
  en: discord, disagreement | strife, quarrel, dissension, conflict, dispute
certare:
  verb: certāre, certō, certāvī, certātum; intransitive
  de: wetteifern, streiten, kämpfen | sich messen, sich streiten, konkurrieren
  en: compete, argue, fight | contend, vie, struggle, dispute, strive, quarrel
praemium:
  noun: praemium, praemiī n.
  de: Belohnung, Lohn, Preis | Prämie, Auszeichnung, Siegespreis
  en: reward, prize | profit, award

iudex:
  noun: iūdex, iūdicis m.
  de: Richter | Schiedsrichter, Richterin, Geschworener
  en: judge | juror, umpire, referee
deligere:
  verb: dēligere, dēligō, dēlēgī, dēlēctum
  de: auswählen, wählen | aussuchen, erwählen, auslesen
  en: choose, select | pick, pick out, elect
dignus:
  adj: dignus, digna, dignum + abl
  de: würdig, wert | angemessen
  en: worthy (of), deserving (of) | worth, fitting
  overrides: {adv superl: ""}
primum:
  adv: prīmum
  de: zuerst, zum ersten Mal | erstens, zunächst, erstmals, als Erstes, erst, anfangs
  en: first (of all), for the first time | firstly, at first, in the first place
oratio:
  noun: ōrātiō, ōrātiōnis f.
  de: Rede | Ansprache, Vortrag, Sprache
  en: speech | oration, address, talk

potestas:
  noun: potestās, potestātis f.
  de: Macht, Amtsgewalt, Möglichkeit | Gewalt, Herrschaft, Erlaubnis, Befugnis, Gelegenheit
  en: power, authority, opportunity | control, ability, permission, chance
sapientia:
  noun: sapientia, sapientiae f.; singularOnly
  de: Weisheit | Klugheit, Einsicht, Verstand
  en: wisdom | good sense, intelligence
divitiae:
  noun: dīvitiae, dīvitiārum f.
  de: Reichtum, Schätze | Reichtümer, Vermögen, Wohlstand
  en: riches, wealth | fortune, treasures
coniunx:
  noun: coniūnx/coniux, coniugis m./f.
  de: Ehefrau, Ehemann | Gattin, Gatte, Gemahlin, Gemahl, Frau, Mann, Ehepartner, Ehepartnerin
  en: wife, husband | spouse, partner, consort
iudicare:
  verb: iūdicāre, iūdicō, iūdicāvī, iūdicātum
  de: urteilen, beurteilen, entscheiden | richten, meinen, halten für, ein Urteil fällen
  en: judge, decide | give judgement, give judgment, consider, think, give a verdict

iudicium:
  noun: iūdicium, iūdiciī n.
  de: Urteil, Gericht | Prozess, Gerichtsverhandlung, Entscheidung, Gerichtshof, Urteilsspruch, Meinung
  en: judgement, trial, (law) court | judgment, verdict, decision, opinion
sententia:
  noun: sententia, sententiae f.
  de: Meinung, Satz, Sinn | Ansicht, Antrag, Urteil, Auffassung, Gedanke, Spruch, Stimme
  en: opinion, sentence, meaning | view, vote, judgement, judgment, verdict, thought, proposal
probare:
  verb: probāre, probō, probāvī, probātum
  de: gutheißen, prüfen, beweisen | billigen, für gut befinden, anerkennen, nachweisen, gut finden, zustimmen
  en: approve (of), test, prove | examine, demonstrate, commend, accept
committere:
  verb: committere, committō, commīsī, commissum; thirdPersonPassive
  de: (eine Tat) begehen, (einen Kampf) beginnen, anvertrauen | veranstalten, verüben, zustande bringen, überlassen, übergeben, austragen
  en: commit, begin (a battle), entrust | join (battle), start, perpetrate, engage in
tunc:
  adv: tunc
  de: damals, dann | da, zu dieser Zeit, darauf, in diesem Augenblick
  en: at that time, then | at that moment, back then, in those days

mens:
  noun: mēns, mentis f.
  de: Verstand, Geist, Gesinnung | Sinn, Gedanke, Absicht, Denken, Meinung, Bewusstsein, Vernunft
  en: mind, intellect, attitude | understanding, reason, intention, thought, purpose
ars:
  noun: ars, artis f.
  de: Kunst, Fertigkeit, Handwerk | Geschicklichkeit, Geschick, Kunstfertigkeit, Wissenschaft, Eigenschaft, Technik, Können
  en: art, skill, craft | technique, craftsmanship, science
ingenium:
  noun: ingenium, ingeniī n.
  de: Begabung, Talent, Wesen | Geist, Verstand, Charakter, Anlage, Veranlagung, Fähigkeit, Scharfsinn
  en: talent, ability, character | intellect, nature, genius, intelligence, cleverness, disposition
efficere:
  verb: efficere, efficiō, effēcī, effectum; thirdPersonPassive
  de: bewirken, zustande bringen, herstellen | erreichen, schaffen, vollenden, hervorbringen, durchsetzen, machen, ausrichten, verursachen
  en: achieve, bring about, make | accomplish, carry out, cause, effect, produce, complete
ultimus:
  adj: ultimus, ultima, ultimum; noComparison
  de: (der) letzte, (der) äußerste | letzter, letztes, äußerster, äußerstes, entferntester, entfernteste, hinterster, hinterste
  en: last, furthest | farthest, final, utmost, most distant, ultimate
