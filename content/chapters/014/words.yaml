mercator:
  noun: mercātor, mercātōris m.
  de: Kaufmann, Händler
  en: merchant, trader | dealer, tradesman
pater:
  noun: pater, patris m.
  de: Vater
  en: father
mater:
  noun: māter, mātris f.
  de: Mutter
  en: mother
canis:
  noun: canis, canis m./f.
  de: Hund | Hündin
  en: dog | hound
tradere:
  verb: trādere, trādō, trādidī, trāditum
  de: übergeben, überliefern | ausliefern, überreichen, aushändigen, weitergeben, geben, berichten, anvertrauen
  en: hand over, hand down | hand, deliver, surrender, pass on, give, give up, report, entrust

frater:
  noun: frāter, frātris m.
  de: Bruder
  en: brother
soror:
  noun: soror, sorōris f.
  de: Schwester
  en: sister
clamor:
  noun: clāmor, clāmōris m.
  de: Geschrei, Lärm | Schrei, Ruf, Rufen, Schreien, Krach, Gebrüll
  en: shout, shouting, noise | cry, uproar, din, clamour, clamor, outcry
vox:
  noun: vōx, vōcis f.
  de: Stimme, Laut, Äußerung | Wort, Ruf, Ton, Klang, Ausspruch
  en: voice | sound, cry, word, utterance, call
forte:
  adv: forte
  de: zufällig | durch Zufall, zufälligerweise, aus Zufall
  en: by chance | as it happens, as it happened, accidentally, by accident, by luck

rex:
  noun: rēx, rēgis m.
  de: König | Herrscher
  en: king | ruler, monarch
uxor:
  noun: uxor, uxōris f.
  de: Ehefrau, Gattin | Frau, Gemahlin
  en: wife | spouse
amor:
  noun: amor, amōris m.
  de: Liebe | Zuneigung
  en: love | affection, passion
cupidus:
  adj: cupidus, cupida, cupidum + gen
  de: gierig (nach), begierig (auf) | begierig nach, gierig auf, versessen (auf), verlangend, habgierig, süchtig
  en: greedy (for), eager (for) | desirous (of), keen (on), longing (for), desiring
amittere:
  verb: āmittere, āmittō, āmīsī, āmissum; thirdPersonPassive
  de: verlieren, aufgeben | einbüßen, loslassen, wegschicken
  en: lose | let go, let slip, send away

homo:
  noun: homō, hominis m.
  de: Mensch, Leute (Plural) | Mann, Person
  en: human being, man, people (plural) | person, human
senex:
  noun: senex, senis m.
  de: alter Mann, Greis | Alter, alt, alte Mann
  en: old man | elderly man, elder, old, old person
labor:
  noun: labor, labōris m.
  de: Arbeit, Mühe, Anstrengung | Strapaze, Mühsal, Not
  en: work, toil, hardship | labour, labor, effort, task, hard work
putare:
  verb: putāre, putō, putāvī, putātum
  de: glauben, meinen, halten für | denken, annehmen, vermuten, einschätzen
  en: think, consider | believe, suppose, reckon, regard (as)
altus:
  adj: altus, alta, altum
  de: hoch, tief
  en: high, deep | tall, lofty

pes:
  noun: pēs, pedis m.
  de: Fuß | Pfote
  en: foot | paw
caro:
  noun: carō, carnis f.; singularOnly
  de: Fleisch | Stück Fleisch
  en: meat, flesh | piece of meat
imago:
  noun: imāgō, imāginis f.
  de: Bild, Abbild | Bildnis, Spiegelbild, Ebenbild, Porträt, Abbildung
  en: picture, image, likeness | reflection, portrait, statue, bust
cadere:
  verb: cadere, cadō, cecidī, cāsum; intransitive
  de: fallen | stürzen, hinfallen, herabfallen, herunterfallen, sinken, umfallen
  en: fall | fall down, fall over, drop, tumble
trans:
  prep: trāns + acc
  de: über (… hinüber), jenseits | hinüber, über hinüber, über hinweg, jenseits von, auf der anderen Seite (von)
  en: across, beyond | over, on the other side (of)
