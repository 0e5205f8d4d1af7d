{{define "title"}}{{t "queue.title"}}{{end}}

{{define "content"}}
<div class="page-header">
  <div>
    <h1>{{t "queue.title"}}</h1>
    <p>{{.Member.OfficeName}}</p>
  </div>
</div>

<div class="stats">
  {{range .Counters}}
  <a class="card stat" href="{{.URL}}"{{if eq .Status ($.Form.Get "status")}} aria-current="true"{{end}}>
    <span class="icon-circle {{if .Count}}{{.Tone}}{{else}}neutral{{end}}">{{template "icon" .Icon}}</span>
    <span><strong>{{formatNumber .Count}}{{if .IsAtLimit}}+{{end}}</strong> {{t (print "queue.filter." .Status)}}</span>
  </a>
  {{end}}
</div>

<form class="filters" role="search" action="/admin/appeals">
  {{template "input" newField .Form "query" "queue.query" "type" "search"}}
  {{template "select" newField .Form "status" "common.status" "choices" .Statuses "blank" (t "queue.filter.open")}}
  {{template "select" newField .Form "assignee" "appeal.field.assignee" "choices" .Assignees "blank" (t "queue.assignee.any")}}
  {{template "select" newField .Form "scope" "queue.scope" "choices" .Scopes "blank" (t "queue.scope.own")}}
  {{if .Form.Get "scope"}}{{template "officeInput" newField .Form "office" "queue.office"}}{{end}}
  <button class="button">{{template "icon" "search"}}{{t "common.search"}}</button>
  {{if .IsFiltered}}<a class="button quiet" href="/admin/appeals">{{t "common.reset"}}</a>{{end}}
</form>

{{if .Items}}
<div class="card">
  <table>
    <thead>
      <tr>
        <th>{{t "queue.number"}}</th><th>{{t "queue.applicantAndTopic"}}</th><th>{{t "common.status"}}</th>
        <th>{{t "appeal.field.assignee"}}</th><th>{{t "appeal.field.dueDate"}}</th>
      </tr>
    </thead>
    <tbody>
      {{range .Items}}
      <tr class="linked">
        <th scope="row" class="nowrap"><a href="/admin/appeals/{{.ID}}">{{.RegistrationNo}}</a> <p class="muted">{{formatDate .SubmittedOn}}</p></th>
        <td>
          <strong>{{.GetFullName}}</strong>
          <p class="muted">{{if eq .Type "extremism" "entrepreneur"}}{{t (print "appeal.type." .Type)}}{{else}}{{index $.TopicTitles .Topic}}{{end}}</p>
          {{if ne .OfficeID $.Member.OfficeID}}<p class="muted">{{.OfficeName}}</p>{{end}}
        </td>
        <td>
          <div class="row">{{template "statusChip" .Status}} {{template "markChips" .}}</div>
          {{if .HasUnreadAdditions}}<p class="unread-mark">{{t "queue.unread"}}</p>{{end}}
          {{if .IsRegistrationOverdue}}<p class="field-error">{{t "queue.registrationOverdue"}}</p>
          {{else if eq .Status "submitted"}}<p class="muted">{{t "queue.registerBy" "Date" (formatDate .RegistrationDueDate)}}</p>{{end}}
        </td>
        <td data-label="{{t "appeal.field.assignee"}}">{{with .AssigneeName}}{{.}}{{else}}<span class="muted">{{t "appeal.unassigned"}}</span>{{end}}</td>
        <td class="nowrap" data-label="{{t "appeal.field.dueDate"}}"><p>{{formatDate .DueDate}}</p> {{template "deadlineChip" .}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</div>
{{else if .IsFiltered}}
  {{template "emptyState" buildMap "icon" "search" "title" "common.nothingFound" "hint" "common.nothingFoundHint"}}
{{else}}
  {{template "emptyState" buildMap "icon" "check" "title" "queue.empty" "hint" "queue.emptyHint" "href" "/admin/appeals?scope=all" "action" "queue.showAll"}}
{{end}}
{{template "pager" .Pager}}
{{end}}
