title: Hannibal
topic: Wiederholung | Recap
complete: true
