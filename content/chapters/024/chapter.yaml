title: Leō
topic: Wiederholung | Recap
complete: false
