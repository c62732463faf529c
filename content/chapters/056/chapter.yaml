title: Medūsa
topic: Wiederholung | Recap
complete: false
