{{/* The argument is an *appeals.Appeal. */}}
{{define "applicantDetails"}}
<div><dt>{{t "appeal.field.name"}}</dt><dd><strong>{{.GetFullName}}</strong></dd></div>
<div><dt>{{t "appeal.field.postalAddress"}}</dt><dd>{{.PostalAddress}}</dd></div>
<div><dt>{{t "appeal.field.email"}}</dt><dd>{{.Email}}</dd></div>
{{with .Phone}}<div><dt>{{t "appeal.field.phone"}}</dt><dd>{{.}}</dd></div>{{end}}
{{with .CompanyName}}<div><dt>{{t "appeal.field.company"}}</dt><dd>{{.}}</dd></div>{{end}}
{{with .TaxID}}<div><dt>{{t "appeal.field.taxId"}}</dt><dd>{{.}}</dd></div>{{end}}
{{end}}

{{/* The argument is an appeals.Attachment. A new tab leaves a typed reply in place, also if it has to sign in. */}}
{{define "file"}}
<a class="file" href="/admin/appeals/{{.AppealID}}/files/{{.ID}}" target="_blank">
  {{template "icon" "download"}}<span class="grow">{{.FileName}}</span> <span class="muted nowrap">{{formatBytes .SizeBytes}}</span>
</a>
{{end}}

{{/* The argument of the templates below is an appealPage. */}}
{{define "handlingDetails"}}
{{with .Appeal}}
<div><dt>{{t "appeal.field.dueDate"}}</dt><dd class="row"><strong>{{formatDate .DueDate}}</strong> {{template "deadlineChip" .}}</dd></div>
{{if .RegisteredOn}}
  <div><dt>{{t "appeal.field.registeredOn"}}</dt><dd>{{formatDate .RegisteredOn}}</dd></div>
{{else if .Status.IsOpen}}
  <div>
    <dt>{{t "appeal.field.registrationDue"}}</dt>
    <dd class="row">{{formatDate .RegistrationDueDate}}{{if .IsRegistrationOverdue}} <span class="chip danger">{{t "appeal.overdue"}}</span>{{end}}</dd>
  </div>
{{end}}
<div><dt>{{t "appeal.field.assignee"}}</dt><dd>{{or .AssigneeName (t "appeal.unassigned")}}</dd></div>
<div><dt>{{t "appeal.field.office"}}</dt><dd>{{.OfficeName}}</dd></div>
{{end}}
{{end}}

{{define "summaryLine"}}{{t (print "appeal.type." .Appeal.Type)}} · {{t "appeal.received" "Time" (formatDateTime .Appeal.CreatedAt .Location)}}{{end}}

{{define "appealText"}}
<h2>{{.TopicTitle}}</h2>
{{with .Appeal}}
<p class="prose">{{.Text}}</p>
{{if or .LinkOrLocation .InspectionRegistryNo}}
<dl class="details">
  {{/* The link is text on purpose: it points at reported content. */}}
  {{with .LinkOrLocation}}<div><dt>{{t "appeal.field.linkOrLocation"}}</dt><dd>{{.}}</dd></div>{{end}}
  {{with .InspectionRegistryNo}}<div><dt>{{t "appeal.field.inspection"}}</dt><dd>{{.}}</dd></div>{{end}}
</dl>
{{end}}
{{range $.Events}}{{if eq .Kind "messageAdded"}}
<div class="stack tight">
  <h3>{{t "appeal.event.messageAdded"}} <span class="muted">{{formatDateTime .At $.Location}}</span></h3>
  <p class="prose">{{.Note}}</p>
</div>
{{end}}{{end}}
{{with .Attachments}}
<div class="stack tight">
  <h3>{{t "appeal.files" "Count" (len .)}}</h3>
  {{range .}}{{template "file" .}}{{end}}
</div>
{{end}}
{{end}}
{{end}}

{{define "timeline"}}
<h2>{{t "appeal.history"}}</h2>
<ol class="timeline">
  {{range .Events}}
  <li>
    <div class="row">
      <h3>{{if eq .Kind "statusChanged"}}{{t (print "appeal.event." .Status)}}{{else}}{{t (print "appeal.event." .Kind)}}{{end}}</h3>
      {{with .DueDate}}<span class="chip">{{t "appeal.extendedUntil" "Date" (formatDate .)}}</span>{{end}}
      {{if .IsRetracted}}<span class="chip danger">{{t "appeal.retracted"}}</span>{{end}}
    </div>
    <p class="muted">{{formatDateTime .At $.Location}}{{with or .AuthorName .OfficeName}} · {{.}}{{end}}</p>
    {{if and .Note (ne .Kind "messageAdded")}}<p class="prose">{{.Note}}</p>{{end}}
    {{with .Attachment}}{{template "file" .}}{{end}}
  </li>
  {{end}}
</ol>
{{end}}
