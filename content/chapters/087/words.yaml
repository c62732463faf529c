subsidium:
  noun: subsidium, subsidiī n.
  de: Hilfe, Unterstützung, Reserve | Beistand, Verstärkung, Hilfstruppe, Hilfstruppen, Hilfsmittel, Schutz, Rückhalt, Stütze
  en: help, support, reserves | aid, assistance, relief, reinforcement, reinforcements, reserve, protection
impedimentum:
  noun: impedīmentum, impedīmentī n.
  de: Hindernis, (Plural) Gepäck, (Plural) Tross | Behinderung, Hemmnis, Schwierigkeit
  en: hindrance, (plural) baggage | obstacle, impediment, obstruction, baggage train, luggage
praeditus:
  adj: praeditus, praedita, praeditum + abl; noComparison
  de: ausgestattet (mit), begabt (mit) | versehen (mit), ausgerüstet (mit), gesegnet (mit), behaftet (mit)
  en: endowed (with), gifted (with) | provided (with), equipped (with), possessed of, possessing, blessed (with), furnished (with)
privare:
  verb: prīvāre, prīvō, prīvāvī, prīvātum + acc/abl
  de: (jemanden einer Sache) berauben, befreien (von) | bringen um, wegnehmen, entziehen, rauben, nehmen
  en: deprive (of), free (from) | rob (of), strip (of), release (from), relieve (of)
natu:
  adv: nātū
  de: an Alter, von Geburt | an Jahren, dem Alter nach, der Geburt nach, Alter, Geburt, durch Geburt
  en: in age, by birth | by age, in years, of age, age, birth

decus:
  noun: decus, decoris n.
  de: Zierde, Ehre | Schmuck, Ruhm, Glanz, Würde, Zier, Anstand, Schönheit, Stolz
  en: glory, ornament, honour | honor, distinction, grace, beauty, splendour, splendor, pride, credit, dignity, decoration
dedecus:
  noun: dēdecus, dēdecoris n.
  de: Schande, Schandtat | Unehre, Schmach, Schandfleck, Entehrung
  en: disgrace, shameful act | dishonour, dishonor, shame, infamy, discredit
indignus:
  adj: indignus, indigna, indignum + abl
  de: unwürdig, empörend | unwert, nicht wert, nicht würdig, unverdient, unangemessen, schändlich, schmachvoll
  en: unworthy (of), shameful | undeserving (of), undeserved, not worthy (of), outrageous, unbecoming, disgraceful
ignavus:
  adj: ignāvus, ignāva, ignāvum
  de: feige, träge | feig, faul, untätig, kraftlos, mutlos, Feigling, lässig
  en: cowardly, lazy | idle, sluggish, faint-hearted, spiritless, coward, inactive
  overrides: {adv superl: ""}
abstinere:
  verb: abstinēre, abstineō, abstinuī, abstentum + abl
  de: sich enthalten, verzichten (auf), fernhalten | sich fernhalten (von), abhalten, zurückhalten, sich zurückhalten, meiden, unterlassen
  en: abstain (from), refrain (from), keep away | hold back, keep off, keep from, restrain, withhold, do without, keep away from, avoid

detrimentum:
  noun: dētrīmentum, dētrīmentī n.
  de: Schaden, Nachteil, Verlust | Einbuße, Niederlage, Beeinträchtigung
  en: harm, loss | damage, detriment, disadvantage, defeat, injury
commodum:
  noun: commodum, commodī n.
  de: Vorteil, Nutzen | Annehmlichkeit, Bequemlichkeit, Interesse, Wohl, Gewinn
  en: advantage, benefit | convenience, profit, interest, gain, comfort
fretus:
  adj: frētus, frēta, frētum + abl; noComparison
  de: im Vertrauen (auf), vertrauend (auf) | gestützt (auf), sich verlassend (auf), bauend auf, voll Vertrauen
  en: relying (on), trusting (in) | depending (on), confident (in), supported (by), relying upon, reliant (on), trusting to
spoliare:
  verb: spoliāre, spoliō, spoliāvī, spoliātum + acc/abl
  de: (jemanden einer Sache) berauben, plündern | ausplündern, ausrauben, rauben, entkleiden, entwaffnen, wegnehmen
  en: rob (of), strip (of), plunder | despoil, deprive (of), loot, pillage
arcere:
  verb: arcēre, arceō, arcuī
  de: fernhalten, abwehren | abhalten, hindern, fern halten, zurückhalten, abweisen
  en: keep away, ward off | keep off, keep out, hold off, prevent, hinder, keep at a distance, fend off

scriba:
  noun: scrība, scrībae m.
  de: Schreiber, Sekretär | Schriftführer
  en: scribe, secretary | clerk
stipendium:
  noun: stīpendium, stīpendiī n.
  de: Sold, Kriegsdienst, Abgabe | Lohn, Bezahlung, Steuer, Tribut, Dienstjahr, Militärdienst, Wehrdienst, Löhnung
  en: (soldier's) pay, military service, tribute | wages, wage, salary, tax, campaign, year of service, stipend
iussu:
  adv: iussū
  de: auf Befehl (von) | auf Anordnung (von), auf Geheiß (von), im Auftrag (von), auf Anweisung (von)
  en: by order (of) | on the orders (of), at the command (of), by command (of), on the order (of), at the bidding (of), by the order (of)
cognomen:
  noun: cognōmen, cognōminis n.
  de: Beiname | Zuname, Spitzname, Familienname, Name, Nachname, Cognomen
  en: surname, nickname | cognomen, additional name, third name, family name, name, epithet
communicare:
  verb: commūnicāre, commūnicō, commūnicāvī, commūnicātum; thirdPersonPassive
  de: (mit jemandem) teilen, mitteilen | gemeinsam machen, besprechen, teilhaben lassen, sich beraten, vereinigen, sich verständigen, teilen mit
  en: share (with), communicate | impart, discuss, make common, consult, inform, tell

lictor:
  noun: līctor, līctōris m.
  de: Liktor (Amtsdiener hoher Beamter) | Lictor, Amtsdiener
  en: lictor (attendant of a magistrate) | attendant
securis:
  noun: secūris, secūris f.
  de: Beil, Axt | Streitaxt, Richtbeil
  en: axe | ax, hatchet, battleaxe
invisus:
  adj: invīsus, invīsa, invīsum + dat; noAdverb
  de: verhasst | gehasst, unbeliebt, zuwider, widerwärtig
  en: hated (by), hateful (to) | detested, odious, unpopular, disliked, loathed
notare:
  verb: notāre, notō, notāvī, notātum
  de: kennzeichnen, bemerken, tadeln | bezeichnen, markieren, notieren, aufschreiben, anmerken, vermerken, rügen, brandmarken, wahrnehmen, sich merken
  en: mark, note, censure | observe, notice, write down, note down, brand, reprimand, record, denote, indicate
testari:
  verb: testārī, testor, testātus sum
  de: bezeugen, als Zeugen anrufen | zum Zeugen anrufen, zu Zeugen anrufen, beweisen, versichern, beteuern, bekunden, aussagen, sein Testament machen
  en: bear witness (to), call to witness | testify (to), attest, witness, prove, declare, show, call as a witness, swear by, make a will

praeco:
  noun: praecō, praecōnis m.
  de: Herold, Ausrufer | Verkünder, Auktionator, Versteigerer
  en: herald, (town) crier | announcer, auctioneer
affligere:
  verb: afflīgere/adflīgere, afflīgō/adflīgō, afflīxī/adflīxī, afflīctum/adflīctum
  de: schwer treffen, niederschlagen, beschädigen | niederwerfen, zu Boden werfen, zu Boden schlagen, schlagen, schmettern, heimsuchen, entmutigen, bedrücken, schwächen, niederdrücken
  en: afflict, strike down, damage | dash, crush, knock down, throw down, batter, shatter, distress, weaken, strike, hit hard
illudere:
  verb: illūdere/inlūdere, illūdō/inlūdō, illūsī/inlūsī, illūsum/inlūsum
  de: verspotten, sein Spiel treiben (mit) | verhöhnen, sich lustig machen (über), spotten, auslachen, täuschen, zum Besten halten, necken
  en: mock, make fun of | ridicule, jeer at, laugh at, fool, trick, tease, play with, make a fool of
late:
  adv: lātē
  de: weithin, weit (Adverb), breit (Adverb) | weit und breit, ausgedehnt, weitläufig, ausführlich
  en: widely, far and wide | broadly, extensively, wide, over a wide area
  formOf: latus-wide
septendecim:
  num: septendecim/septemdecim
  de: siebzehn | 17
  en: seventeen | 17
