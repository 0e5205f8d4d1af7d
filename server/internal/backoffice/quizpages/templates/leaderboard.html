{{define "title"}}{{t "leaderboard.title"}}{{end}}

{{define "content"}}
<header class="page-header">
  <div>
    <h1>{{t "leaderboard.title"}}</h1>
    <p>{{t "leaderboard.intro"}}</p>
  </div>
</header>
{{if .Players}}
<div class="card">
  <table>
    <thead>
      <tr>
        <th scope="col">{{t "leaderboard.player"}}</th><th scope="col">{{t "leaderboard.score"}}</th>
        <th scope="col"><span class="visually-hidden">{{t "common.actions"}}</span></th>
      </tr>
    </thead>
    <tbody>
      {{range .Players}}
      <tr>
        <th scope="row"><span class="muted">{{.Rank}}.</span> <bdi>{{.DisplayName}}</bdi></th>
        <td>{{t "leaderboard.points" "Count" .Score}}</td>
        <td class="actions">
          <form method="post" action="/admin/leaderboard/{{.PlayerNo}}/reset-name?page={{$.Pager.Number}}">
            <button class="button quiet danger" aria-label="{{t "leaderboard.reset"}}: {{.DisplayName}}"
              data-confirm="{{t "leaderboard.confirmReset" "Name" .DisplayName}}">{{t "leaderboard.reset"}}</button>
          </form>
        </td>
      </tr>
      {{end}}
    </tbody>
  </table>
</div>
{{else}}
  {{template "emptyState" buildMap "icon" "people" "title" "leaderboard.empty" "hint" "leaderboard.emptyHint"}}
{{end}}
{{template "pager" .Pager}}
{{end}}
