title: Mīnōtaurus
topic: Wiederholung | Recap
complete: true
