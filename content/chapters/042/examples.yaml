obsidere: |
  Urbs ab hostibus obsidēbātur; nēmō exīre poterat.
  Die Stadt wurde von den Feinden belagert; niemand konnte hinausgehen.
  The city was being besieged by the enemy; nobody could go out.
collis: |
  Ex hōc colle tōta urbs cōnspicī potest.
  Von diesem Hügel aus kann man die ganze Stadt sehen.
  From this hill the whole city can be seen.
expugnare: |
  Ulixēs "Trōia", inquit "nōn vī, sed dolō expugnābitur."
  Odysseus sagt: "Troja wird nicht mit Gewalt, sondern durch eine List erobert werden."
  Ulysses says, "Troy will be captured not by force but by a trick."
fames: |
  Hieme lupī famē ē silvīs pellēbantur.
  Im Winter wurden die Wölfe vom Hunger aus den Wäldern getrieben.
  In winter the wolves used to be driven out of the woods by hunger.
repellere: |
  Sī fortiter pugnābitis, hostēs repellentur.
  Wenn ihr tapfer kämpft, werden die Feinde zurückgeschlagen werden.
  If you fight bravely, the enemy will be driven back.
anser: |
  Fīdus lupōs nōn timet, sed ānserem nostrum(noster) fugit.
  Fidus fürchtet keine Wölfe, aber vor unserer Gans flieht er.
  Fidus is not afraid of wolves, but he runs away from our goose.
noctu: |
  Portae urbis noctū claudēbantur.
  Die Tore der Stadt wurden nachts geschlossen.
  The gates of the city used to be closed at night.
vigilare: |
  Māter vigilābat, quia īnfāns aeger erat.
  Die Mutter war wach, weil das kleine Kind krank war.
  The mother was awake because the baby was ill.
silentium: |
  In silentiō noctis vōcēs rānārum audiēbantur.
  In der Stille der Nacht hörte man die Stimmen der Frösche.
  In the silence of the night the voices of the frogs were heard.
perterrere: |
  Equī flammīs et clāmōre perterrēbantur.
  Die Pferde wurden durch die Flammen und das Geschrei heftig erschreckt.
  The horses were terrified by the flames and the shouting.
scutum: |
  Corpora mīlitum magnīs scūtīs tegēbantur.
  Die Körper der Soldaten wurden durch große Schilde geschützt.
  The soldiers' bodies were protected by large shields.
deicere: |
  Māla ventō dē arbore dēiciēbantur.
  Die Äpfel wurden durch den Wind vom Baum hinabgeworfen.
  The apples were being knocked down from the tree by the wind.
tribunus: |
  Iūra plēbis ā tribūnīs dēfendēbantur.
  Die Rechte des einfachen Volkes wurden von den Tribunen verteidigt.
  The rights of the common people were defended by the tribunes.
militaris: |
  Signa mīlitāria ante agmen portābantur.
  Die Feldzeichen der Soldaten wurden vor dem Heereszug hergetragen.
  The military standards were carried in front of the column.
vigilia: |
  Tertiā vigiliā ā cūstōde excitāberis.
  Zur dritten Nachtwache wirst du vom Wächter geweckt werden.
  At the third watch you will be woken by the guard.
luna: |
  Fīdus lūnam in aquā videt, sed lūna capī nōn potest.
  Fidus sieht den Mond im Wasser, aber der Mond kann nicht gefangen werden.
  Fidus sees the moon in the water, but the moon cannot be caught.
lumen: |
  Lūna lūmen suum ā sōle accipit.
  Der Mond erhält sein Licht von der Sonne.
  The moon receives its light from the sun.
clam: |
  Iūlia Fīdō sub mēnsā clam carnem dat.
  Julia gibt Fidus unter dem Tisch heimlich Fleisch.
  Julia secretly gives Fidus meat under the table.
removere: |
  Dominus saxum dē viā removērī iubet.
  Der Herr befiehlt, dass der Felsbrocken von der Straße entfernt wird.
  The master orders the rock to be removed from the road.
apertus: |
  Ovēs per portam apertam effūgērunt.
  Die Schafe sind durch das offene Tor entkommen.
  The sheep escaped through the open gate.
lectus: |
  Māter Fīdum in lectō Mārcī dormīre vetat.
  Die Mutter verbietet Fidus, in Marcus' Bett zu schlafen.
  Mother forbids Fidus to sleep in Marcus's bed.
quiescere: |
  Post longum iter viātōrēs in umbrā quiēscēbant.
  Nach dem langen Weg ruhten die Wanderer im Schatten.
  After the long journey the travellers were resting in the shade.
illic: |
  Capuam īte! Illīc ab amīcīs(amicus) excipiēminī.
  Geht nach Capua! Dort werdet ihr von Freunden aufgenommen werden.
  Go to Capua! There you will be received by friends.
eicere: |
  Sī iterum lātrāveris, Fīde, ē tabernā ēiciēris.
  Wenn du noch einmal bellst, Fidus, wirst du aus dem Laden hinausgeworfen werden.
  If you bark again, Fidus, you will be thrown out of the shop.
item: |
  Mārcus saepe ā magistrō laudābātur, item soror eius.
  Marcus wurde oft vom Lehrer gelobt, ebenso seine Schwester.
  Marcus was often praised by the teacher, and likewise his sister.
repetere: |
  Verba nova cotīdiē repetī dēbent.
  Neue Wörter müssen täglich wiederholt werden.
  New words must be repeated every day.
consuetudo: |
  Cōnsuētūdō vetus nōn facile(facile) mūtārī potest.
  Eine alte Gewohnheit kann nicht leicht geändert werden.
  An old habit cannot easily be changed.
prudens: |
  Vir prūdēns verbīs dulcibus nōn fallētur.
  Ein kluger Mann wird sich durch süße Worte nicht täuschen lassen.
  A sensible man will not be deceived by sweet words.
impius: |
  Rōmānī crēdēbant hominēs impiōs ā deīs(deus) pūnīrī.
  Die Römer glaubten, dass gottlose Menschen von den Göttern bestraft werden.
  The Romans believed that ungodly people were punished by the gods.
perpetuus: |
  Somnus noster perpetuō clāmōre ānserum turbābātur.
  Unser Schlaf wurde durch das ununterbrochene Geschrei der Gänse gestört.
  Our sleep was disturbed by the continuous noise of the geese.
