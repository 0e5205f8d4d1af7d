{{define "title"}}{{t "schedule.title"}}{{end}}

{{define "content"}}
{{template "scheduleHeader" "week"}}
{{template "conflictNotice" .Summary}}
{{if not .HasSchedule}}<p class="notice info narrow">{{template "icon" "info"}}<span>{{t "schedule.none"}}</span></p>{{end}}

<form class="card stack narrow" method="post">
  {{template "formErrors" .Form}}
  {{range .Week}}
  {{$weekday := .GetWeekday.String}}
  <fieldset class="time-range" aria-label="{{t (print "weekday." $weekday)}}">
    {{template "checkbox" newField $.Form (print "isOpen" $weekday) (print "weekday." $weekday)}}
    {{template "input" newField $.Form (print "start" $weekday) "schedule.start" "type" "time"}}
    {{template "input" newField $.Form (print "end" $weekday) "schedule.end" "type" "time"}}
  </fieldset>
  {{end}}
  <fieldset class="time-range" aria-label="{{t "schedule.break"}}">
    {{template "checkbox" newField .Form "hasBreak" "schedule.break"}}
    {{template "input" newField .Form "breakStart" "schedule.start" "type" "time"}}
    {{template "input" newField .Form "breakEnd" "schedule.end" "type" "time"}}
  </fieldset>
  <div class="row">{{template "input" newField .Form "slotMinutes" "schedule.slotMinutes" "type" "number" "required" true}}</div>
  <div class="row"><button class="button primary">{{t "common.save"}}</button></div>
</form>
{{end}}
