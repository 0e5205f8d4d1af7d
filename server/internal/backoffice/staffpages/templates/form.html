{{define "title"}}{{with .Member}}{{.GetDisplayName}}{{else}}{{t "staff.new"}}{{end}}{{end}}

{{define "content"}}
{{template "backLink" buildMap "href" "/admin/staff" "label" "staff.title"}}
<div class="page-header">
  <div>
    <h1>{{template "title" .}}</h1>
    {{if and .Member .Member.Name}}<p>{{.Member.Email}}</p>{{end}}
  </div>
</div>

<form class="card stack narrow" method="post">
  {{template "formErrors" .Form}}
  {{if not .Member}}
    {{template "input" newField .Form "email" "staff.email" "inputmode" "email" "required" true "hint" (t "staff.emailHint")}}
  {{end}}
  {{template "input" newField .Form "name" "staff.name" "required" true "hint" (t "staff.nameHint")}}
  {{template "radios" newField .Form "role" "staff.role" "choices" .Roles "required" true}}
  {{template "officeInput" newField .Form "office" "staff.office" "hint" (t "staff.officeHint")}}
  <div class="row">
    <button class="button primary">{{t "common.save"}}</button>
    <a class="button quiet" href="/admin/staff">{{t "common.cancel"}}</a>
  </div>
</form>

{{with .Member}}
<section class="card stack narrow">
  <div class="row"><h2>{{t "staff.access"}}</h2>{{template "accessChip" .}}</div>
  <p>{{t "staff.accessHint"}}</p>
  {{if .IsActive}}
    <form method="post" action="/admin/staff/{{.ID}}/disable">
      <button class="button danger" data-confirm="{{t "staff.confirmDisable" "Email" .Email}}">{{t "staff.disable"}}</button>
    </form>
  {{else}}
    <form method="post" action="/admin/staff/{{.ID}}/enable"><button class="button">{{t "staff.enable"}}</button></form>
  {{end}}
</section>
{{end}}
{{end}}
