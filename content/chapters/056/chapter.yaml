title: Medūsa
topic: Wiederholung | Recap
complete: true
