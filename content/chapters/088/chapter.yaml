title: Scylla
topic: Wiederholung | Recap
complete: true
