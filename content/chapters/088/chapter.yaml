title: Scylla
topic: Wiederholung | Recap
complete: false
