title: Pȳramus et Thisbē | Pyramus und Thisbe | Pyramus and Thisbe
glosses:
  leaena:
    noun: leaena, leaenae f.
    de: Löwin
    en: lioness
sentences: |
  Pȳramus et Thisbē(nom), quī(pl) Babylōne(loc) in domibus vīcīnīs(abl f) habitābant, inter sē(pl) amābant, sed patrēs(nom) nūptiās vetuerant.
  Pyramus und Thisbe, die in Babylon in benachbarten Häusern wohnten, liebten einander, doch ihre Väter hatten die Hochzeit verboten.
  Pyramus and Thisbe, who lived in neighbouring houses in Babylon, loved each other, but their fathers had forbidden the marriage.

  Itaque per rīmam parietis occultē(occulte) colloquī(colloqui) solitī(nom) sunt.
  Deshalb pflegten sie sich heimlich durch einen Riss in der Wand zu unterhalten.
  And so they used to talk secretly through a crack in the wall.

  Tandem, tenebrīs(abl) cōnfīsī(nom), noctū ex urbe fugere et ad sepulcrum Ninī rēgis convenīre cōnstituērunt.
  Schließlich beschlossen sie im Vertrauen auf die Dunkelheit, nachts aus der Stadt zu fliehen und sich am Grabmal des Königs Ninus zu treffen.
  At last, trusting in the darkness, they decided to flee from the city by night and meet at the tomb of King Ninus.

  Thisbē(nom) prīma(nom f) domō(abl) ēgredī ausa(nom f) est et, ad tumulum prōgressa(nom f), sub arbore cōnsēdit, quae(qui nom sg) pōma(acc) alba(acc) ferēbat.
  Thisbe wagte als Erste, das Haus zu verlassen; sie ging bis zum Grabhügel und setzte sich unter einen Baum, der weiße Früchte trug.
  Thisbe was the first who dared to leave home and, having gone on to the burial mound, she sat down under a tree which bore white fruit.

  Lūnā ortā leaenam cōnspicāta(nom f) est, cuius(qui f) ōs(nom) recentī(abl f) caede(caedes) cruentum(nom) erat.
  Als der Mond aufgegangen war, erblickte sie eine Löwin, deren Maul von frisch gerissener Beute blutig war.
  When the moon had risen, she caught sight of a lioness whose mouth was bloody from a fresh kill.

  Puella(nom) nōn cūnctāta(nom f) in spēluncam fūgit, sed in fugā(fuga) pallium(acc) āmīsit.
  Ohne zu zögern, floh das Mädchen in eine Höhle, verlor aber auf der Flucht den Mantel.
  Without hesitating, the girl fled into a cave, but in her flight she lost her cloak.

  Fera(fera nom) id(acc) ōre cruentō(abl n) scidit; tum in silvam revertit.
  Das wilde Tier zerriss ihn mit seinem blutigen Maul; dann kehrte es in den Wald zurück.
  The beast tore it with her bloody mouth; then she returned to the wood.

  Mox Pȳramus, quī(sg) sērō(sero) profectus(proficisci) erat, eōdem(eodem) vēnit et vestīgia(acc) leaenae(gen) palliumque(acc) invēnit.
  Bald kam Pyramus, der zu spät aufgebrochen war, an denselben Ort und fand die Spuren der Löwin und den Mantel.
  Soon Pyramus, who had set out late, came to the same place and found the tracks of the lioness and the cloak.

  Amīcam suā culpā periisse ratus, vestī ōscula(acc) dedit et sē(acc sg) gladiō(abl) vulnerāvit.
  In der Meinung, seine Freundin sei durch seine Schuld umgekommen, küsste er das Gewand und verwundete sich mit dem Schwert.
  Thinking that his beloved had died through his fault, he kissed the garment and wounded himself with his sword.

  Thisbē(nom) ē spēluncā regressa(nom f) prīmō(primo) gāvīsa(nom f) est, quod(quod-because) fera(fera nom) abierat; tum Pȳramum morientem(m) cōnspexit.
  Als Thisbe aus der Höhle zurückgekehrt war, freute sie sich zuerst, weil das wilde Tier fortgegangen war; dann erblickte sie den sterbenden Pyramus.
  Having come back from the cave, Thisbe was glad at first, because the beast had gone; then she saw Pyramus dying.

  Amīcum amplexa(nom f) diū flēvit; dēnique eum etiam in morte comitāta(nom f) est.
  Sie umarmte den Freund und weinte lange; schließlich begleitete sie ihn auch im Tod.
  Embracing her beloved, she wept for a long time; in the end she accompanied him even in death.

  Parentēs(parens nom), sērō(sero) errōrem suum(acc m) fassī(nom), ambōs in ūnō(n) sepulcrō(abl) posuērunt.
  Die Eltern, die ihren Irrtum zu spät eingestanden hatten, legten beide in ein einziges Grab.
  Their parents, having admitted their mistake too late, laid them both in one tomb.

  Pōma(nom) autem illīus(f) arboris, sanguine sparsa(nom n), ex eō(is n) tempore nigra(nom n) sunt.
  Die Früchte jenes Baumes aber, die mit Blut bespritzt wurden, sind seit dieser Zeit schwarz.
  But the fruits of that tree, spattered with blood, have been black ever since that time.
questions: |
  Wo wollen sich Pyramus und Thisbe treffen? | Where do Pyramus and Thisbe plan to meet?
  - In einer Höhle im Wald | In a cave in the wood
  - Am großen Tor der Stadt | At the great gate of the city
  + Am Grabmal eines Königs | At the tomb of a king

  Warum hält Pyramus Thisbe für tot? | Why does Pyramus think that Thisbe is dead?
  + Er findet Tierspuren und ihren Mantel. | He finds animal tracks and her cloak.
  - Er sieht die Löwin mit blutigem Maul. | He sees the lioness with a bloody mouth.
  - Er hört einen Schrei aus der Höhle. | He hears a scream from the cave.

  Worüber freut sich Thisbe bei ihrer Rückkehr zuerst? | What is Thisbe glad about at first when she comes back?
  - Pyramus ist gekommen. | Pyramus has come.
  + Die Löwin ist fort. | The lioness has gone.
  - Der Mond ist aufgegangen. | The moon has risen.
