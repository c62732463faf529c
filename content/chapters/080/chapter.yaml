title: Pīrātae
topic: Wiederholung | Recap
complete: false
