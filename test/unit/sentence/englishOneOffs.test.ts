import { testSentences } from './sentenceTable';

describe('English one-offs after a duration', () => {
  testSentences(`
    check the oven in an hour and a half | check the oven | 01-07 11:50
    remind me in 45 mins to move the car | move the car | 01-07 11:05
    renew passport in 3 weeks | renew passport | 01-28 09:00
    cancel free trial in 29 days | cancel free trial | 02-05 09:00
    laundry in 1h30m | laundry | 01-07 11:50
    check email in 10 | check email | 01-07 10:30
    oil change in 3 months | oil change | 04-07 09:00
    in half an hour take the bread out | take the bread out | 01-07 10:50
    give Leo Calpol in 4 hrs | give Leo Calpol | 01-07 14:20
    ping Raj about the PR in 2 hours | ping Raj about the PR | 01-07 12:20
    Remind me in twenty minutes to flip the laundry. | flip the laundry | 01-07 10:40
    run 5k in 30 minutes | run 5k | 01-07 10:50
    check deploy in 15 min | check deploy | 01-07 10:35
    move laundry in 40 minutes | move laundry | 01-07 11:00
    call landlord in 3 days at 10am | call landlord | 01-10 10:00
  `);
});

describe('English one-offs at a time of day or on a relative day', () => {
  testSentences(`
    take out the bins tonight | take out the bins | 01-07 20:00
    tea at half past four | tea | 01-07 16:30
    pick up kids at 3 | pick up kids | 01-07 15:00
    Lunch with Sarah tomorrow at noon | Lunch with Sarah | 01-08 12:00
    meeting 3-4pm tomorrow | meeting | 01-08 15:00
    call the bank at quarter to five | call the bank | 01-07 16:45
    tmrw 8am flight | flight | 01-08 08:00
    Tomorrow at seven thirty a.m. take out the trash. | take out the trash | 01-08 07:30
    wake me up at 6 | wake me up | 01-08 06:00
    call dad this evening | call dad | 01-07 20:00
    pick up 2 pizzas at 7 tonight | pick up 2 pizzas | 01-07 19:00
    coffee w/ Jen @ 3 | coffee w/ Jen | 01-07 15:00
    finish report by end of day tomorrow | finish report | 01-08 17:00
    ddl 1.20 23:59 | ddl | 01-20 23:59
    Take chicken out of the freezer at 4:30 | Take chicken out of the freezer | 01-07 16:30
    Q1 review on 2/3 | Q1 review | 02-03 09:00
    study from 7 to 9pm | study | 01-07 19:00
    call plumber after 5pm | call plumber | 01-07 17:00
    the day after tomorrow at 9 return library books | return library books | 01-09 09:00
    meeting tomorrow@10 | meeting | 01-08 10:00
    dinner at 7 w/ parents | dinner w/ parents | 01-07 19:00
    submit lab report by 11:59pm tonight | submit lab report | 01-07 23:59
    Pick up Emma from ballet at 5.15 | Pick up Emma from ballet | 01-07 17:15
    call  mom,tomorrow,5PM | call  mom | 01-08 17:00
    turn the heating on tomorrow at 6am | turn the heating on | 01-08 06:00
    check in for flight tomorrow 7pm | check in for flight | 01-08 19:00
    bake at 350 tomorrow at 5pm | bake at 350 | 01-08 17:00
    leave at ten to six | leave | 01-07 17:50
    Call the pediatrician tomorrow afternoon | Call the pediatrician | 01-08 15:00
    Remember to book the MOT in two weeks | book the MOT | 01-21 09:00
    TOMORROW 9AM - PASSPORT PHOTOS | PASSPORT PHOTOS | 01-08 09:00
    send agenda before noon tomorrow | send agenda | 01-08 12:00
    bins out tonite 9ish | bins out | 01-07 21:00
    doctor tomorrow 10:40a | doctor | 01-08 10:40
  `);
});

describe('English one-offs on a date', () => {
  testSentences(`
    essay due Jan 20 | essay due | 01-20 09:00
    party on the 23rd at 8 | party | 01-23 20:00
    Mom's birthday March 3rd | Mom's birthday | 03-03 09:00
    flight 14 Feb 06:45 | flight | 02-14 06:45
    parent teacher conference Jan 21st at 5:45pm | parent teacher conference | 01-21 17:45
    Bio quiz Thursday 14th at 9 | Bio quiz | 01-14 09:00
    PTA bake sale Fri Jan 29 | PTA bake sale | 01-29 09:00
    return textbooks by Feb 5 | return textbooks | 02-05 09:00
    board deck due 1/22 5pm | board deck due | 01-22 17:00
    calc midterm Feb 10 at 8am in room 204 | calc midterm in room 204 | 02-10 08:00
    thesis meeting on Thursday the 21st at 2 | thesis meeting | 01-21 14:00
    demo to Acme, Jan 19, 11am | demo to Acme | 01-19 11:00
  `);
});

describe('English one-offs on a weekday', () => {
  testSentences(`
    call Mum on Friday at 6pm | call Mum | 01-08 18:00
    dentist next Tuesday 2:30pm | dentist | 01-12 14:30
    book flights this weekend | book flights | 01-09 09:00
    submit timesheet by Friday 5pm | submit timesheet | 01-08 17:00
    vet appt sat 10am | vet appt | 01-09 10:00
    prep slides for Monday's meeting tomorrow at 4 | prep slides for Monday's meeting | 01-08 16:00
    interview Friday next week at 11 | interview | 01-15 11:00
    Haircut, Saturday, 2 p.m. | Haircut | 01-09 14:00
    call grandma sunday afternoon | call grandma | 01-10 15:00
    1:1 with Priya Wed 2pm | 1:1 with Priya | 01-13 14:00
    schedule dentist for Monday at 10 | schedule dentist | 01-11 10:00
    Send invoice first thing Monday | Send invoice | 01-11 09:00
    retro this Friday 4pm | retro | 01-08 16:00
    expense report due end of month | expense report due | 01-31 09:00
    gym 6 pm mon | gym | 01-11 18:00
    call Sun Li on Monday | call Sun Li | 01-11 09:00
    dentist a week from Friday | dentist | 01-15 09:00
    chem lab next Wed 1:30pm | chem lab | 01-13 13:30
    swim lesson this Saturday 9:15 | swim lesson | 01-09 09:15
    client dinner Tues 7:30 | client dinner | 01-12 19:30
    Noah's party Sunday 2-4 | Noah's party | 01-10 14:00
    flu shot next Monday morning | flu shot | 01-11 09:00
  `);
});

describe('English one-offs on lunar dates and festivals', () => {
  testSentences(`
    buy flowers on Valentine's Day | buy flowers | 02-14 09:00
  `);
});

describe('English one-offs with a lead-in', () => {
  testSentences(`
    Remind me to call Bob tomorrow | call Bob | 01-08 09:00
    don't forget to feed the cat tomorrow morning | feed the cat | 01-08 09:00
    set an alarm for 7 | | 01-08 07:00
    Remind me tomorrow to book the table for Saturday | book the table for Saturday | 01-08 09:00
    um remind me to call the pharmacy at two thirty | call the pharmacy | 01-07 14:30
    I need to renew my license on March first | renew my license | 03-01 09:00
    flight at 6pm, remind me 2 hours before | flight | 01-07 16:00
    Remind me at nine tonight to lock the back door | lock the back door | 01-07 21:00
    please remind me to call Aunt June on the 12th | call Aunt June | 01-12 09:00
    hey remind me at 5 to grab milk | grab milk | 01-07 17:00
    Remind me on Saturday that the pool is closed. | the pool is closed | 01-09 09:00
  `);
});
