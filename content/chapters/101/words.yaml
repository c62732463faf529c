reus:
  noun: reus, reī m.
  de: Angeklagter | Angeklagte, angeklagt, Beklagter, Beschuldigter, Schuldiger
  en: defendant, accused | accused man, accused person, culprit
  overrides: {voc sg: ""}
accusator:
  noun: accūsātor, accūsātōris m.
  de: Ankläger | Kläger
  en: prosecutor, accuser | plaintiff
defensor:
  noun: dēfēnsor, dēfēnsōris m.
  de: Verteidiger, Beschützer | Anwalt, Schützer
  en: defender, defence counsel | protector, advocate, defense counsel, counsel for the defence, defence lawyer
testimonium:
  noun: testimōnium, testimōniī n.
  de: Zeugenaussage, Zeugnis, Beweis | Aussage, Beleg
  en: testimony, evidence, proof | witness statement, statement, witness
perspicuus:
  adj: perspicuus, perspicua, perspicuum
  de: klar, deutlich, durchsichtig | offensichtlich, offenkundig, offenbar, einleuchtend, eindeutig
  en: clear, evident, transparent | obvious, plain, manifest

accusatio:
  noun: accūsātiō, accūsātiōnis f.
  de: Anklage | Anschuldigung, Beschuldigung, Klage, Anklagerede, Vorwurf
  en: accusation, prosecution | charge, indictment
defensio:
  noun: dēfēnsiō, dēfēnsiōnis f.
  de: Verteidigung | Abwehr, Verteidigungsrede, Rechtfertigung, Schutz
  en: defence | defense, protection, speech for the defence, justification
innocentia:
  noun: innocentia, innocentiae f.; singularOnly
  de: Unschuld, Rechtschaffenheit | Schuldlosigkeit, Unbescholtenheit, Uneigennützigkeit, Redlichkeit, Harmlosigkeit
  en: innocence, integrity | blamelessness, harmlessness, uprightness
excusare:
  verb: excūsāre, excūsō, excūsāvī, excūsātum
  de: entschuldigen, rechtfertigen | sich entschuldigen, als Entschuldigung anführen, vorschützen
  en: excuse, make excuses for | justify, apologise for, apologize for, plead, plead as an excuse
atqui:
  conj: atquī
  de: und doch, aber doch | aber, doch, jedoch, dennoch, nun aber, trotzdem, gleichwohl, dagegen
  en: and yet, but | yet, however, nevertheless, still, but in fact

statua:
  noun: statua, statuae f.
  de: Statue, Standbild | Bildsäule, Figur
  en: statue | image, figure
simulacrum:
  noun: simulācrum, simulācrī n.
  de: Bild, Götterbild, Abbild | Bildnis, Standbild, Statue, Kultbild, Ebenbild, Trugbild, Schattenbild
  en: image, statue (of a god), likeness | effigy, figure, phantom, ghost, semblance
delubrum:
  noun: dēlūbrum, dēlūbrī n.
  de: Heiligtum, Tempel | Schrein, Kultstätte
  en: shrine, temple | sanctuary
nefarius:
  adj: nefārius, nefāria, nefārium
  de: frevelhaft, verbrecherisch | gottlos, ruchlos, verrucht, abscheulich, schändlich, böse
  en: wicked, abominable | evil, criminal, impious, nefarious, heinous, vile
videlicet:
  adv: vidēlicet
  de: offenbar, natürlich (oft ironisch) | offensichtlich, selbstverständlich, freilich, nämlich, anscheinend
  en: evidently, of course (often ironic) | clearly, obviously, plainly, apparently, no doubt, naturally, namely

quaestor:
  noun: quaestor, quaestōris m.
  de: Quästor (Finanzbeamter) | Finanzbeamter, Schatzmeister
  en: quaestor (a finance magistrate) | treasurer, financial officer, finance magistrate
sestertius:
  noun: sēstertius, sēstertiī m.
  de: Sesterz (römische Münze) | Sesterze, Sestertius
  en: sesterce (a Roman coin) | sestertius
  overrides: {gen pl: "sēstertium, sēstertiōrum", voc sg: ""}
publicanus:
  noun: pūblicānus, pūblicānī m.
  de: Steuerpächter | Steuereintreiber, Steuereinnehmer, Zöllner
  en: tax collector | tax farmer, tax-collector, tax-farmer, tax gatherer, publican
quaestus:
  noun: quaestus, quaestūs m.
  de: Gewinn, Erwerb | Verdienst, Profit, Vorteil, Einnahme, Gewerbe, Geschäft
  en: profit, gain | income, earnings, business, occupation, advantage
reservare:
  verb: reservāre, reservō, reservāvī, reservātum
  de: aufbewahren, aufsparen | aufheben, zurückbehalten, zurückhalten, zurücklegen, vorbehalten, behalten, bewahren, reservieren
  en: keep back, save | reserve, keep, save up, set aside, hold back, preserve, retain

praetura:
  noun: praetūra, praetūrae f.; singularOnly
  de: Prätur, Amt des Prätors | Prätorenamt, Statthalterschaft
  en: praetorship | office of praetor, pretorship, governorship
virga:
  noun: virga, virgae f.
  de: Rute, Zweig | Stock, Stab, Gerte, Zauberstab
  en: rod, twig | stick, cane, switch, wand, branch, staff
saevire:
  verb: saevīre, saeviō, saeviī, saevītum; intransitive
  de: toben, wüten | rasen, wütend sein, grausam sein
  en: rage, be furious | be savage, be fierce, be in a rage, rave, be angry, be cruel
impudentia:
  noun: impudentia, impudentiae f.; singularOnly
  de: Unverschämtheit, Schamlosigkeit | Frechheit, Dreistigkeit
  en: impudence, shamelessness | cheek, insolence, effrontery, audacity
extendere:
  verb: extendere, extendō, extendī, extentum/extēnsum; thirdPersonPassive
  de: ausstrecken, ausbreiten, ausdehnen | ausspannen, strecken, dehnen, verlängern, erweitern
  en: stretch out, spread, extend | stretch, spread out, hold out, prolong, enlarge

nimirum:
  adv: nīmīrum
  de: zweifellos, natürlich | ohne Zweifel, freilich, allerdings, sicherlich, sicher, selbstverständlich, kein Wunder
  en: no doubt, of course | doubtless, without doubt, undoubtedly, certainly, surely, evidently, no wonder
vadere:
  verb: vādere, vādō; intransitive
  de: gehen, schreiten | losgehen, wandeln, ziehen, vorrücken, laufen
  en: go, walk | stride, advance, proceed, hurry, rush
ingeniosus:
  adj: ingeniōsus, ingeniōsa, ingeniōsum
  de: begabt, geistreich, erfinderisch | talentiert, klug, scharfsinnig, einfallsreich, genial
  en: gifted, clever, ingenious | talented, intelligent, brilliant, inventive, able
excludere:
  verb: exclūdere, exclūdō, exclūsī, exclūsum
  de: aussperren, ausschließen | fernhalten, abweisen, abhalten, nicht einlassen, abschneiden, hindern
  en: shut out, exclude | lock out, keep out, cut off, bar, prevent
bellus:
  adj: bellus, bella, bellum
  de: hübsch, nett | niedlich, reizend, schön, fein, charmant, süß
  en: pretty, charming | handsome, nice, lovely, fine, beautiful, cute, pleasant
  overrides: {comp: ""}
