title: Mīnōtaurus
topic: Wiederholung | Recap
complete: false
