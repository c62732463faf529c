immemor:
  adj: immemor/inmemor, immemoris/inmemoris + gen; noComparison
  de: nicht denkend (an), ohne Rücksicht (auf) | ohne zu denken (an), uneingedenk, nicht eingedenk, vergesslich, vergessend, ohne Erinnerung (an), unbekümmert (um)
  en: forgetful (of), heedless (of) | unmindful (of), forgetting, not thinking (of), oblivious (of), regardless (of)
imperitus:
  adj: imperītus, imperīta, imperītum + gen
  de: unerfahren (in), unkundig | unwissend, ungeübt, ahnungslos, ungeschickt, ohne Erfahrung, nicht vertraut (mit)
  en: inexperienced (in), ignorant (of) | unskilled (in), unfamiliar (with), unacquainted (with), inexpert, unskilful
recordari:
  verb: recordārī, recordor, recordātus sum + acc/gen
  de: sich erinnern (an) | zurückdenken (an), denken an, gedenken, sich besinnen (auf), bedenken, sich entsinnen, erinnern
  en: remember, recall | recollect, call to mind, think back (to), think over
misereri:
  verb: miserērī, misereor, miseritus sum + gen
  de: Mitleid haben (mit), sich erbarmen | bemitleiden, bedauern, Erbarmen haben (mit), Mitleid empfinden
  en: pity (with gen.), take pity on (with gen.) | feel sorry for, have pity (on), have mercy (on), feel pity (for), take pity
philosophia:
  noun: philosophia, philosophiae f.; singularOnly
  de: Philosophie | Liebe zur Weisheit
  en: philosophy | love of wisdom

arguere:
  verb: arguere, arguō, arguī, argūtum
  de: beschuldigen, beweisen | anklagen, bezichtigen, vorwerfen, darlegen, behaupten, zeigen, überführen, verraten
  en: accuse, prove | charge, blame, show, make clear, reveal, allege, assert, argue, convict
  overrides: {fut ptcp: "", fut inf: ""}
condemnare:
  verb: condemnāre, condemnō, condemnāvī, condemnātum
  de: verurteilen | schuldig sprechen, verdammen, für schuldig erklären, missbilligen
  en: convict, condemn | sentence, find guilty, blame
absolvere:
  verb: absolvere, absolvō, absolvī, absolūtum
  de: freisprechen, vollenden | lossprechen, loslösen, ablösen, lösen, befreien, beenden, fertigstellen, abschließen, erledigen
  en: acquit, complete | absolve, release, set free, free, finish, find not guilty, clear, discharge
particeps:
  adj: particeps, participis + gen; noComparison
  de: beteiligt (an), teilhabend (an) | teilhaftig, teilnehmend (an), Teilnehmer, Teilhaber, Anteil habend
  en: sharing (in), taking part (in) | involved (in), participating (in), having a share (in), partner, participant, sharer, partaking (of)
ignominia:
  noun: ignōminia, ignōminiae f.
  de: Schande, Schmach | Beschimpfung, Entehrung, Schimpf, Ehrverlust, Unehre, Demütigung
  en: disgrace, dishonour | dishonor, shame, ignominy, humiliation

nihilum:
  noun: nihilum, nihilī n.; singularOnly
  de: (das) Nichts
  en: nothing | nothingness, naught, nought
  overrides: {voc: ""}
despicere:
  verb: dēspicere, dēspiciō, dēspexī, dēspectum
  de: verachten, herabblicken (auf) | herabsehen (auf), herabschauen (auf), hinabblicken, hinabsehen, hinabschauen, gering schätzen, geringschätzen, verschmähen
  en: despise, look down (on) | scorn, disdain, look down upon
egestas:
  noun: egestās, egestātis f.; singularOnly
  de: (bittere) Armut, Not | Mangel, Bedürftigkeit, Elend, Dürftigkeit
  en: (extreme) poverty, need | want, destitution, lack, neediness
expers:
  adj: expers, expertis + gen; noComparison
  de: ohne (Anteil an), frei (von) | ohne Anteil, unbeteiligt (an), nicht beteiligt (an), unteilhaftig, nicht teilhaftig, ausgeschlossen (von)
  en: without (a share in), free (from) | lacking (in), devoid (of), having no part (in), having no share (in), not sharing (in), without a share
modestia:
  noun: modestia, modestiae f.; singularOnly
  de: Bescheidenheit, Mäßigung | Zurückhaltung, Besonnenheit, Selbstbeherrschung, Anstand, Gehorsam, Maßhalten
  en: modesty, restraint | moderation, self-control, discipline, humility, propriety, temperance

dolium:
  noun: dōlium, dōliī n.
  de: Fass (aus Ton) | Tonfass, Tonne, Vorratsgefäß, Weinfass, Tongefäß
  en: (large) jar, barrel | storage jar, cask, vat, tub, wine jar
inops:
  adj: inops, inopis; noComparison
  de: mittellos, arm (an), hilflos | bedürftig, machtlos, schwach, ärmlich, notleidend, dürftig
  en: destitute, poor (in), helpless | needy, penniless, lacking, weak, powerless, without means
modicus:
  adj: modicus, modica, modicum
  de: mäßig, maßvoll, bescheiden | gemäßigt, mittelmäßig, gering, klein, angemessen, mittelgroß, besonnen
  en: moderate, modest | small, limited, middling, ordinary, temperate, restrained, slight
  overrides: {comp: "", superl: ""}
requiescere:
  verb: requiēscere, requiēscō, requiēvī, requiētum; intransitive
  de: (sich) ausruhen, ruhen | sich erholen, rasten, zur Ruhe kommen, schlafen, Ruhe finden
  en: rest | take a rest, have a rest, relax, repose, find rest, sleep
en:
  interj: ēn
  de: sieh da, da ist | sieh, siehe, siehe da, seht, seht da, schau, schaut, schau mal, da, hier ist
  en: look, here is | see, behold, lo, there is, look here

parcus:
  adj: parcus, parca, parcum
  de: sparsam, karg | knapp, spärlich, geizig, genügsam, zurückhaltend, knauserig, kärglich
  en: thrifty, sparing | frugal, economical, stingy, scanty, mean, miserly
vitis:
  noun: vītis, vītis f.
  de: Weinstock, Rebe | Weinrebe, Rebstock, Weinranke
  en: vine | grapevine, grape vine, vine branch
vertex:
  noun: vertex, verticis m.
  de: Gipfel, Scheitel, Strudel | Wirbel, Spitze, Kopf, Haupt, Pol, höchster Punkt, Wasserwirbel
  en: summit, top of the head, whirlpool | peak, top, crown, head, eddy, vortex, pole, crown of the head
undeviginti:
  num: ūndēvīgintī
  de: neunzehn | 19
  en: nineteen | 19
purgare:
  verb: pūrgāre, pūrgō, pūrgāvī, pūrgātum
  de: reinigen, rechtfertigen | säubern, putzen, sauber machen, entschuldigen, entlasten, ausmisten
  en: clean, excuse | cleanse, purify, clear, purge, justify, clean out, exonerate

ludibrium:
  noun: lūdibrium, lūdibriī n.
  de: Spott, Gespött, Spielball | Hohn, Spielzeug, Spiel, Verspottung, Gegenstand des Spottes
  en: mockery, laughing stock, plaything | ridicule, derision, scorn, sport, joke, toy, laughing-stock, jest
interitus:
  noun: interitus, interitūs m.; singularOnly
  de: Untergang, Vernichtung | Tod, Verderben, Zerstörung, Ende
  en: destruction, (violent) death | ruin, downfall, fall, extinction, annihilation, end
adigere:
  verb: adigere, adigō, adēgī, adāctum
  de: (zu etwas) treiben, zwingen | hintreiben, herantreiben, hineintreiben, drängen, nötigen, hineinstoßen, antreiben, schleudern, verpflichten
  en: drive (to), force | compel, drive in, drive into, thrust, urge, push, hurl, bind
vetustas:
  noun: vetustās, vetustātis f.; singularOnly
  de: (hohes) Alter, alte Zeit | Altertum, Vorzeit, lange Dauer, Vergangenheit
  en: (great) age, antiquity | old age, ancient times, long duration, oldness, long existence
audacter:
  adv: audācter
  de: kühn (Adverb), frech (Adverb) | mutig, verwegen, wagemutig, dreist, beherzt, tapfer, waghalsig
  en: boldly, daringly | bravely, courageously, audaciously, rashly, fearlessly, confidently
  formOf: audax
