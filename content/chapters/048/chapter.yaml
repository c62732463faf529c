title: Hannibal
topic: Wiederholung | Recap
complete: false
