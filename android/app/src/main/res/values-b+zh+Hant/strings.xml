<resources>
    <string name="widget_name">每日經文</string>
    <string name="widget_description">每天一節新的聖經經文。</string>
</resources>
