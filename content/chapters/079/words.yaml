quisque:
  pron: quisque, quaeque, quidque
  de: jeder (einzelne) | jede, jedes, ein jeder, jedermann
  en: each (one), every | everyone, everybody, each person, every one, everything
uterque:
  pron: uterque, utraque, utrumque
  de: beide, jeder (von beiden) | jeder der beiden, alle beide, beides, jede von beiden, jeder von zweien
  en: both, each (of two) | each of the two, either, both of them
fidus:
  adj: fīdus, fīda, fīdum; noAdverb
  de: treu, zuverlässig | verlässlich, getreu, ergeben, sicher, loyal
  en: faithful, loyal | trusty, trustworthy, reliable, true, dependable
mutuus:
  adj: mūtuus, mūtua, mūtuum; noComparison
  de: gegenseitig, geliehen | wechselseitig, beiderseitig, geborgt, leihweise
  en: mutual, on loan | reciprocal, borrowed, lent, loaned
reditus:
  noun: reditus, reditūs m.
  de: Rückkehr | Heimkehr, Wiederkehr, Rückweg, Rückreise, Einkünfte, Einkommen
  en: return | homecoming, coming back, way back, income, revenue

quisquam:
  pron: quisquam, quicquam
  de: irgendjemand (in verneinten Sätzen), irgendetwas | jemand, etwas, irgendeiner, irgendwer, überhaupt jemand, einer
  en: anyone (in negative sentences), anything | anybody, any, anyone at all, anything at all
constantia:
  noun: cōnstantia, cōnstantiae f.; singularOnly
  de: Standhaftigkeit, Beständigkeit | Festigkeit, Ausdauer, Beharrlichkeit, Charakterstärke, Konsequenz
  en: steadfastness, constancy | firmness, perseverance, steadiness, resolution, determination, consistency
minae:
  noun: minae, minārum f.
  de: Drohungen | Drohung, Drohworte
  en: threats | threat, menaces
dominari:
  verb: dominārī, dominor, dominātus sum; intransitive
  de: herrschen, Herr sein | beherrschen, gebieten, regieren, den Herrn spielen, dominieren
  en: rule, be master | dominate, reign, lord it, be lord, hold sway, be in control, domineer
edictum:
  noun: ēdictum, ēdictī n.
  de: Erlass, Verordnung | Edikt, Bekanntmachung, Anordnung, Verfügung, Befehl
  en: edict, proclamation | decree, order, ordinance

quicumque:
  pron: quīcumque, quaecumque, quodcumque
  de: wer auch immer, welcher auch immer, was auch immer | jeder der, jeder, wer immer, was immer, alles was, wer auch nur
  en: whoever, whichever, whatever | anyone who, everyone who, whosoever, no matter who, everything that
quocumque:
  adv: quōcumque
  de: wohin auch immer | wohin immer, wohin auch, wohin nur, überall wohin, egal wohin
  en: (to) wherever | to whatever place, wherever to, whithersoever, no matter where
fiducia:
  noun: fīdūcia, fīdūciae f.; singularOnly
  de: Zuversicht, Vertrauen | Selbstvertrauen, Zutrauen, Mut
  en: confidence, trust | self-confidence, reliance, assurance, faith, courage
mereri:
  verb: merērī, mereor, meritus sum
  de: verdienen, sich verdient machen (um) | sich Verdienste erwerben, erwerben, würdig sein, wert sein
  en: deserve, earn, do a service (to) | merit, be worthy of, be entitled to, deserve well (of), serve
verber:
  noun: verber, verberis n.
  de: Schlag, Peitsche, (meist Plural) Schläge | Hieb, Hiebe, Prügel, Peitschenhieb, Peitschenhiebe, Geißel
  en: blow, whip, (usually plural) beating | blows, lash, lashes, flogging, whipping, stroke, scourge
  overrides: {nom sg: "", dat sg: "", acc sg: "", voc sg: ""}

quisquis:
  pron: quisquis, quidquid
  de: wer auch immer, was auch immer | jeder der, jeder, alles was, wer immer, was immer, egal wer
  en: whoever, whatever | anyone who, everyone who, everything that, no matter who, no matter what, whosoever
pirata:
  noun: pīrāta, pīrātae m.
  de: Pirat, Seeräuber | Freibeuter
  en: pirate | corsair, sea robber
talentum:
  noun: talentum, talentī n.
  de: Talent (große Geldsumme)
  en: talent (a large sum of money)
  overrides: {gen pl: "talentōrum, talentum"}
redimere:
  verb: redimere, redimō, redēmī, redēmptum
  de: loskaufen, zurückkaufen | freikaufen, auslösen, erkaufen, erlösen, kaufen, pachten
  en: ransom, buy back | redeem, buy the freedom of, buy off, buy, buy up, rescue
septuaginta:
  num: septuāgintā
  de: siebzig | 70
  en: seventy | 70

quivis:
  pron: quīvīs, quaevīs, quodvīs
  de: jeder (beliebige) | jede beliebige, jedes beliebige, ein beliebiger, beliebiger, irgendeiner, jedermann, wer du willst
  en: anyone (you like), any (you like) | anybody, anything, anyone at all, any at all, anyone you please, whoever you like, whatever you like
recitare:
  verb: recitāre, recitō, recitāvī, recitātum; thirdPersonPassive
  de: vorlesen, vortragen | verlesen, rezitieren, aufsagen, laut lesen
  en: read aloud, recite | read out, read out loud, read
advertere:
  verb: advertere, advertō, advertī, adversum; thirdPersonPassive
  de: hinwenden, richten (auf), (mit animum) aufmerken | zuwenden, hinlenken, lenken, wenden, bemerken, achtgeben, aufpassen, wahrnehmen
  en: turn towards, direct, (with animum) pay attention | turn to, turn toward, turn, steer, notice, attend, observe
labi:
  verb: lābī, lābor, lāpsus sum; intransitive
  de: gleiten, ausrutschen, fallen | ausgleiten, rutschen, sinken, herabgleiten, dahingleiten, straucheln, stürzen, verrinnen, sich irren
  en: glide, slip, fall | slide, sink, slip away, flow, stumble, err
vilis:
  adj: vīlis, vīle; noAdverb
  de: billig, wertlos | preiswert, günstig, wohlfeil, gering, minderwertig
  en: cheap, worthless | inexpensive, of little value, common, poor, paltry

singuli:
  num: singulī, singulae, singula
  de: je ein, einzeln | je einer, jeweils ein, jeweils einer, einzelne, jeder einzelne, je eins, einer nach dem anderen
  en: one each, one at a time, individual | single, one by one, each, separate, one apiece, individually, singly
praedo:
  noun: praedō, praedōnis m.
  de: Räuber, Seeräuber | Pirat, Plünderer, Bandit
  en: robber, pirate | brigand, bandit, plunderer, thief
immittere:
  verb: immittere/inmittere, immittō/inmittō, immīsī/inmīsī, immissum/inmissum
  de: hineinschicken, loslassen (auf), schleudern | hineinlassen, hetzen (auf), hineinwerfen, hineinleiten, einlassen, schicken
  en: send in, let loose (on), hurl | send into, let in, send against, set on, throw, launch, insert
contentio:
  noun: contentiō, contentiōnis f.
  de: Streit, Anstrengung | Wettstreit, Auseinandersetzung, Kampf, Anspannung, Eifer, Bemühung
  en: dispute, exertion | quarrel, argument, contest, struggle, rivalry, effort, strain, tension, contention
infinitus:
  adj: īnfīnītus, īnfīnīta, īnfīnītum; noComparison
  de: unendlich, unbegrenzt | grenzenlos, endlos, unermesslich, zahllos, unbestimmt
  en: infinite, boundless, endless | unlimited, limitless, countless, unbounded, indefinite
