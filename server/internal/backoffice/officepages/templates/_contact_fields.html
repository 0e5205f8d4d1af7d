{{define "addressFields"}}
{{template "input" newField .Form "address" "offices.field.address" "required" true}}
<div class="grid">
  {{template "input" newField .Form "lat" "offices.field.lat" "required" true "placeholder" "55.7558"}}
  {{template "input" newField .Form "lng" "offices.field.lng" "required" true "placeholder" "37.6173"}}
</div>
{{end}}

{{define "contactsSection"}}
<section class="card stack">
  <h2>{{t "offices.section.contacts"}}</h2>
  <div class="grid">
    {{template "textarea" newField .Form "phones" "offices.field.phones" "optional" true "rows" 3 "hint" (t "offices.hint.phones")}}
    {{template "textarea" newField .Form "hours" "offices.field.hours" "optional" true "rows" 3}}
  </div>
  {{template "input" newField .Form "email" "offices.field.email" "optional" true "inputmode" "email"}}
</section>
{{end}}
