title: Catilīna
topic: Wiederholung | Recap
complete: false
