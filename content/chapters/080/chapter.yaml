title: Pīrātae
topic: Wiederholung | Recap
complete: true
