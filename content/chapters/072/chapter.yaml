title: Dracō
topic: Wiederholung | Recap
complete: false
