title: Cerberus
topic: Wiederholung | Recap
complete: false
