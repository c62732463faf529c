title: Dracō
topic: Wiederholung | Recap
complete: true
