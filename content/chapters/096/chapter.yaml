title: Cerberus
topic: Wiederholung | Recap
complete: true
