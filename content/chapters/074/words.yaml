conari:
  verb: cōnārī, cōnor, cōnātus sum
  de: versuchen | unternehmen, wagen, sich bemühen, probieren
  en: try, attempt | endeavour, endeavor, undertake, venture
hortari:
  verb: hortārī, hortor, hortātus sum
  de: auffordern, ermuntern, ermahnen | ermutigen, anfeuern, antreiben, anspornen, mahnen, aufmuntern
  en: urge, encourage | exhort, urge on, cheer on, spur on, incite
vereri:
  verb: verērī, vereor, veritus sum
  de: fürchten, sich scheuen, verehren | sich fürchten, befürchten, scheuen, achten, Angst haben, respektieren
  en: fear, be afraid (of), respect | revere, dread, be in awe of, stand in awe of
lana:
  noun: lāna, lānae f.
  de: Wolle
  en: wool
texere:
  verb: texere, texō, texuī, textum; thirdPersonPassive
  de: weben, flechten | wirken, zusammenfügen
  en: weave, plait | braid, intertwine, construct

mirari:
  verb: mīrārī, mīror, mīrātus sum
  de: sich wundern (über), bewundern | staunen (über), bestaunen, erstaunt sein, sich fragen
  en: be surprised (at), wonder (at), admire | be amazed (at), marvel (at), be astonished (at)
arbitrari:
  verb: arbitrārī, arbitror, arbitrātus sum
  de: meinen, glauben, halten (für) | denken, annehmen, der Meinung sein, urteilen
  en: think, believe, consider | judge, suppose, reckon, be of the opinion
polliceri:
  verb: pollicērī, polliceor, pollicitus sum
  de: versprechen | zusagen, zusichern, verheißen, anbieten
  en: promise | offer, pledge
artificium:
  noun: artificium, artificiī n.
  de: Kunstwerk, Kunstfertigkeit, Handwerk | Kunst, Kunstgriff, Geschicklichkeit, Gewerbe, Kniff, Geschick
  en: work of art, skill, craft | artwork, art, handicraft, craftsmanship, trade, trick, artifice, workmanship
peritus:
  adj: perītus, perīta, perītum + gen
  de: erfahren (in), kundig | geschickt, sachkundig, bewandert, geübt, sachverständig
  en: skilled (in), experienced (in) | skilful, skillful, expert, practised, practiced, knowledgeable

gloriari:
  verb: glōriārī, glōrior, glōriātus sum + abl
  de: prahlen (mit), sich rühmen | angeben (mit), sich brüsten, stolz sein (auf)
  en: boast (of), pride oneself (on) | boast about, brag (about), glory (in), take pride (in), show off
admirari:
  verb: admīrārī, admīror, admīrātus sum
  de: bewundern, sich wundern (über) | bestaunen, staunen (über), anstaunen
  en: admire, wonder (at) | marvel (at), be amazed (at), be astonished (at), be surprised (at)
intueri:
  verb: intuērī, intueor, intuitus sum
  de: anschauen, betrachten | ansehen, anblicken, hinschauen, hinsehen, erwägen
  en: look at, gaze at, consider | watch, observe, contemplate, regard, stare at, look upon, gaze
aranea:
  noun: arānea, arāneae f.
  de: Spinne, Spinngewebe | Spinnennetz, Spinnwebe, Spinnweben
  en: spider, cobweb | spider’s web, spider web, web
candidus:
  adj: candidus, candida, candidum
  de: (strahlend) weiß, glänzend | schneeweiß, strahlend, hell, glänzend weiß, aufrichtig, rein
  en: (shining) white, bright | gleaming, shining, gleaming white, snow-white, radiant, fair, candid, pure
  overrides: {adv comp: "", adv superl: ""}

precari:
  verb: precārī, precor, precātus sum
  de: bitten, beten (zu) | anflehen, flehen, erbitten, erflehen, anrufen, wünschen
  en: beg, pray (to) | entreat, beseech, implore, ask, pray for, plead
fateri:
  verb: fatērī, fateor, fassus sum
  de: zugeben, gestehen, bekennen | eingestehen, einräumen
  en: admit, confess | acknowledge, own up, concede
minari:
  verb: minārī, minor, minātus sum + dat/acc
  de: (jemandem) drohen, (jemandem etwas) androhen | bedrohen
  en: threaten (with dat. of the person) | menace, make threats
genu:
  noun: genū, genūs n.
  de: Knie
  en: knee
gener:
  noun: gener, generī m.
  de: Schwiegersohn
  en: son-in-law | son in law

tueri:
  verb: tuērī, tueor
  de: schützen, betrachten | beschützen, behüten, bewahren, verteidigen, bewachen, anschauen, ansehen, sorgen für
  en: protect, watch over, look at | guard, defend, look after, keep safe, watch, gaze at, preserve
imitari:
  verb: imitārī, imitor, imitātus sum
  de: nachahmen | nachmachen, imitieren, nachbilden, nacheifern
  en: imitate, copy | mimic, emulate
morari:
  verb: morārī, moror, morātus sum
  de: sich aufhalten, zögern, (jemanden) aufhalten | verweilen, bleiben, verzögern, säumen, hindern
  en: linger, stay, delay | remain, hold up, hinder, detain, dawdle, hesitate, wait
fera:
  noun: fera, ferae f.
  de: wildes Tier | Wild, Wildtier, Raubtier, Bestie, Tier
  en: wild animal, wild beast | beast, animal
immanis:
  adj: immānis/inmānis, immāne/inmāne; noAdverb
  de: riesig, ungeheuer, schrecklich | gewaltig, ungeheuer groß, ungeheuerlich, entsetzlich, furchtbar, unmenschlich, wild, grausam
  en: huge, monstrous, savage | enormous, immense, vast, gigantic, frightful, brutal, inhuman, terrible

suspicari:
  verb: suspicārī, suspicor, suspicātus sum
  de: vermuten, argwöhnen | ahnen, Verdacht schöpfen, den Verdacht haben, annehmen, verdächtigen, mutmaßen
  en: suspect, suppose | guess, surmise, conjecture, mistrust
confiteri:
  verb: cōnfitērī, cōnfiteor, cōnfessus sum
  de: gestehen, bekennen | zugeben, eingestehen, einräumen, beichten
  en: confess, admit | acknowledge, own up, reveal
occulte:
  adv: occultē, occultius, occultissimē
  de: heimlich, im Verborgenen | insgeheim, im Geheimen, versteckt, verborgen, geheim, unbemerkt
  en: secretly, in secret | covertly, stealthily, privately
merx:
  noun: merx, mercis f.
  de: Ware | Waren, Handelsware, Handelsgut
  en: merchandise, (plural) goods | wares, ware, commodity
cognitio:
  noun: cognitiō, cognitiōnis f.
  de: Kenntnis, Erkenntnis, (gerichtliche) Untersuchung | Kennenlernen, Erkennen, Wissen, Bekanntschaft
  en: knowledge, getting to know, (judicial) inquiry | enquiry, investigation, study, learning, understanding, acquaintance, examination, recognition
