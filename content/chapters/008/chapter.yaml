title: Lupus
topic: Wiederholung | Recap
complete: true
